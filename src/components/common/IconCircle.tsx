import type {ReactElement} from 'react';
import {View} from 'react-native';

import {TONE_FILL_CLASSES, type Tone} from '../../constants/theme';
import {Icon, type IconName} from './Icon';

interface IconCircleProps {
  icon: IconName;
  tone?: Tone;
  isLarge?: boolean;
}

export function IconCircle({icon, tone = 'accent', isLarge}: IconCircleProps): ReactElement {
  const sizeClasses = isLarge ? 'h-20 w-20' : 'h-10 w-10';
  return (
    <View
      className={`items-center justify-center rounded-full ${sizeClasses} ${TONE_FILL_CLASSES[tone]}`}>
      <Icon name={icon} size={isLarge ? 40 : 22} color={tone} />
    </View>
  );
}
