import type {ReactElement} from 'react';
import {View} from 'react-native';

import type {Tone} from '../../constants/theme';
import {AppText} from './AppText';
import {Card} from './Card';
import type {IconName} from './Icon';
import {IconCircle} from './IconCircle';

interface StatTileProps {
  icon: IconName;
  tone?: Tone;
  label: string;
  count: number;
  onPress?(): void;
}

/** Takes half of a wrapping row. */
export function StatTile({icon, tone, label, count, onPress}: StatTileProps): ReactElement {
  return (
    <Card className="grow basis-2/5" onPress={onPress}>
      <View accessible aria-label={`${label}: ${count}`} className="gap-1">
        <View className="flex-row items-center justify-between">
          <AppText variant="display" maxFontSizeMultiplier={1.2}>
            {count}
          </AppText>
          <IconCircle icon={icon} tone={tone} />
        </View>
        <AppText variant="detail">{label}</AppText>
      </View>
    </Card>
  );
}
