import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Image, StyleSheet, View} from 'react-native';

import {MINUTE_MS, SECOND_MS} from '../../constants/timing';
import type {Thumbnail} from '../../hooks/useCameraThumbnail';
import {useClock} from '../../hooks/useClock';
import {formatDuration} from '../../utils/siteTime';
import {Icon} from '../common/Icon';
import {CameraBadge} from './CameraBadge';

function AgeBadge({capturedAt}: {capturedAt: string}): ReactElement {
  const {t} = useTranslation();
  const age = useClock(nowMs => {
    const ageMs = Math.max(0, nowMs - Date.parse(capturedAt));
    return ageMs < MINUTE_MS
      ? t('cameras.seconds', {count: Math.floor(ageMs / SECOND_MS)})
      : formatDuration(ageMs);
  });
  return <CameraBadge tone="secondary" label={t('cameras.thumbnailAge', {age})} />;
}

interface CameraThumbnailProps {
  thumbnail: Thumbnail | null;
  showsAge?: boolean;
}

export function CameraThumbnail({thumbnail, showsAge = true}: CameraThumbnailProps): ReactElement {
  if (thumbnail === null) {
    return (
      <View className="absolute inset-0 items-center justify-center bg-input">
        <Icon name="cctv" size={28} color="muted" />
      </View>
    );
  }
  return (
    <View className="absolute inset-0 bg-black">
      <Image
        source={{uri: thumbnail.uri}}
        resizeMode="contain"
        fadeDuration={0}
        style={StyleSheet.absoluteFill}
      />
      {showsAge && <AgeBadge capturedAt={thumbnail.capturedAt} />}
    </View>
  );
}
