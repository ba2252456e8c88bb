import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {Icon} from '../common/Icon';
import {IconText} from '../common/IconText';
import {ServerImage} from '../common/ServerImage';

export function IncidentSnapshot({path}: {path: string}): ReactElement {
  const {t} = useTranslation();
  return (
    <View className="overflow-hidden rounded-card border border-card-border bg-card">
      <View className="aspect-video w-full items-center justify-center bg-input">
        <ServerImage
          path={path}
          accessible
          aria-label={t('incidents.snapshot')}
          resizeMode="contain"
          style={StyleSheet.absoluteFill}
          fallback={<Icon name="image-outline" size={40} color="muted" />}
        />
      </View>
      <View className="px-3.5 py-2.5">
        <IconText icon="camera-outline" text={t('incidents.snapshotCaption')} />
      </View>
    </View>
  );
}
