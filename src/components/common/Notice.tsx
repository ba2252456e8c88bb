import type {PropsWithChildren, ReactElement} from 'react';
import {View} from 'react-native';

import {MAX_FONT_SCALES, TONE_FILL_CLASSES, type Tone} from '../../constants/theme';
import {AppText} from './AppText';
import {Icon, type IconName} from './Icon';

interface NoticeProps extends PropsWithChildren {
  tone: Tone;
  message: string;
  icon?: IconName;
}

export function Notice({
  tone,
  message,
  icon = tone === 'info' ? 'information-outline' : 'alert-circle-outline',
  children,
}: NoticeProps): ReactElement {
  return (
    <View
      aria-live="polite"
      className={`min-h-12 flex-row items-center gap-2.5 rounded-button p-3 ${TONE_FILL_CLASSES[tone]}`}>
      <Icon name={icon} size={20} color={tone} />
      <AppText
        variant="label"
        color={tone}
        className="flex-1"
        maxFontSizeMultiplier={MAX_FONT_SCALES.control}>
        {message}
      </AppText>
      {children}
    </View>
  );
}
