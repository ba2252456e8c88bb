import type {PropsWithChildren, ReactElement} from 'react';
import {View} from 'react-native';

import type {Tone} from '../../constants/theme';
import {AppText} from './AppText';
import type {IconName} from './Icon';
import {IconCircle} from './IconCircle';

export interface SummaryRowProps extends PropsWithChildren {
  icon: IconName;
  tone?: Tone;
  title: string;
  detail?: string | null;
}

/** An icon circle, a title above its detail, and `children` at the trailing edge. */
export function SummaryRow({icon, tone, title, detail, children}: SummaryRowProps): ReactElement {
  return (
    <View className="flex-row items-center gap-3">
      <IconCircle icon={icon} tone={tone} />
      <View className="flex-1">
        <AppText variant="strong">{title}</AppText>
        {detail ? <AppText variant="detail">{detail}</AppText> : null}
      </View>
      {children}
    </View>
  );
}
