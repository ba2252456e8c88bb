import type {ComponentProps, ReactElement} from 'react';
import {View} from 'react-native';

import {AppText} from '../common/AppText';
import type {Badge} from '../common/Badge';
import {Icon} from '../common/Icon';

/** A smaller Badge for the bottom left corner of a picture. Needs the dark theme. */
export function CameraBadge({label, tone, hasDot}: ComponentProps<typeof Badge>): ReactElement {
  return (
    <View className="absolute bottom-1.5 left-1.5 flex-row items-center gap-1 rounded-full bg-black/80 px-1.5 py-px">
      {hasDot && <Icon name="circle" size={8} color={tone} />}
      <AppText variant="caption" color={tone} maxFontSizeMultiplier={1.2}>
        {label}
      </AppText>
    </View>
  );
}
