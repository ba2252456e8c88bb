import type {ReactElement} from 'react';
import {View} from 'react-native';

import type {ColorName} from '../../constants/theme';
import {AppText} from './AppText';
import {Icon, type IconName} from './Icon';

interface IconTextProps {
  icon: IconName;
  text: string;
  color?: ColorName;
}

export function IconText({icon, text, color = 'secondary'}: IconTextProps): ReactElement {
  return (
    <View className="shrink flex-row items-center gap-1.5">
      <Icon name={icon} size={16} color={color} />
      <AppText variant="detail" color={color} className="shrink">
        {text}
      </AppText>
    </View>
  );
}
