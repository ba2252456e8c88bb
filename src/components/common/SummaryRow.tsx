import type {PropsWithChildren, ReactElement} from 'react';
import {View} from 'react-native';

import {BREAKPOINTS, type Tone} from '../../constants/theme';
import {useScaledWindowWidth} from '../../hooks/useScaledWindowWidth';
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
  const hasIcon = useScaledWindowWidth() >= BREAKPOINTS.narrow;
  return (
    <View className="min-h-10 flex-row items-center gap-3">
      {hasIcon && <IconCircle icon={icon} tone={tone} />}
      <View className="flex-1">
        <AppText variant="strong">{title}</AppText>
        {detail ? <AppText variant="detail">{detail}</AppText> : null}
      </View>
      {children}
    </View>
  );
}
