import type {ReactElement} from 'react';
import {View} from 'react-native';

import {MAX_FONT_SCALES, TONE_FILL_CLASSES, type Tone} from '../../constants/theme';
import {AppText} from './AppText';
import {Icon} from './Icon';

interface BadgeProps {
  label: string;
  tone: Tone;
  hasDot?: boolean;
}

export function Badge({label, tone, hasDot}: BadgeProps): ReactElement {
  return (
    <View
      className={`max-w-full flex-row items-center gap-1 rounded-badge px-2 py-1 ${TONE_FILL_CLASSES[tone]}`}>
      {hasDot && <Icon name="circle" size={8} color={tone} />}
      <AppText
        variant="caption"
        color={tone}
        className="shrink"
        maxFontSizeMultiplier={MAX_FONT_SCALES.control}>
        {label}
      </AppText>
    </View>
  );
}
