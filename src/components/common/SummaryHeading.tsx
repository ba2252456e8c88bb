import type {ReactElement} from 'react';
import {View} from 'react-native';

import type {Summary} from '../../types/summary';
import {AppText} from './AppText';
import {IconCircle} from './IconCircle';

/** A SummaryRow in title size, for the top of a detail screen. */
export function SummaryHeading({icon, tone, title, detail}: Summary): ReactElement {
  return (
    <View className="flex-row items-center gap-3">
      <IconCircle icon={icon} tone={tone} />
      <View className="flex-1">
        <AppText role="heading" variant="title">
          {title}
        </AppText>
        <AppText variant="detail">{detail}</AppText>
      </View>
    </View>
  );
}
