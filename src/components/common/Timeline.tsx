import type {PropsWithChildren, ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {SectionTitle} from './SectionTitle';

/** `children` are TintedRows, newest first. */
export function Timeline({children}: PropsWithChildren): ReactElement {
  const {t} = useTranslation();
  return (
    <View className="gap-2.5">
      <SectionTitle title={t('common.timeline')} />
      {children}
    </View>
  );
}
