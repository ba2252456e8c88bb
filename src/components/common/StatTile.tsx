import type {ReactElement} from 'react';
import {View} from 'react-native';

import {BREAKPOINTS, type Tone} from '../../constants/theme';
import {useScaledWindowWidth} from '../../hooks/useScaledWindowWidth';
import {AppText} from './AppText';
import {Card} from './Card';
import type {IconName} from './Icon';
import {IconCircle} from './IconCircle';

interface StatTileProps {
  icon: IconName;
  tone?: Tone;
  label: string;
  count: number;
}

/** Takes half of a wrapping row, or all of it with large text. */
export function StatTile({icon, tone, label, count}: StatTileProps): ReactElement {
  const widthClass = useScaledWindowWidth() >= BREAKPOINTS.narrow ? 'basis-2/5' : 'basis-full';
  return (
    <Card className={`grow ${widthClass}`}>
      <View accessible aria-label={`${label}: ${count}`} className="gap-1">
        <View className="flex-row items-center justify-between">
          <AppText variant="display">{count}</AppText>
          <IconCircle icon={icon} tone={tone} />
        </View>
        <AppText variant="detail">{label}</AppText>
      </View>
    </Card>
  );
}
