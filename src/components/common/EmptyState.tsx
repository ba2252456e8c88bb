import type {ReactElement} from 'react';
import {View} from 'react-native';

import type {Tone} from '../../constants/theme';
import {AppText} from './AppText';
import {Button} from './Button';
import type {IconName} from './Icon';
import {IconCircle} from './IconCircle';

interface EmptyStateProps {
  icon: IconName;
  tone?: Tone;
  title: string;
  message: string;
  action?: {label: string; onPress(): unknown};
}

export function EmptyState({icon, tone, title, message, action}: EmptyStateProps): ReactElement {
  return (
    <View className="items-center gap-3 px-4 py-12">
      <IconCircle icon={icon} tone={tone} isLarge />
      <AppText role="heading" variant="title" className="text-center">
        {title}
      </AppText>
      <AppText color="secondary" className="text-center">
        {message}
      </AppText>
      {action && <Button {...action} className="mt-2" />}
    </View>
  );
}
