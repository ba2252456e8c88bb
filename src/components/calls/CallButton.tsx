import type {ReactElement} from 'react';
import {Pressable, View} from 'react-native';

import {AppText} from '../common/AppText';
import {Icon, type IconName} from '../common/Icon';

const VARIANTS = {
  accept: {classes: 'bg-success-solid', color: 'on-primary'},
  reject: {classes: 'bg-danger-solid', color: 'on-primary'},
  switchOn: {classes: 'bg-foreground', color: 'page'},
  switchOff: {classes: 'bg-tint-30', color: 'foreground'},
} as const;

interface CallButtonProps {
  icon: IconName;
  label: string;
  variant: keyof typeof VARIANTS;
  onPress(): void;
}

/** A large round control above its label. */
export function CallButton({icon, label, variant, onPress}: CallButtonProps): ReactElement {
  const {classes, color} = VARIANTS[variant];
  const isSwitch = variant === 'switchOn' || variant === 'switchOff';
  return (
    <Pressable
      role={isSwitch ? 'switch' : 'button'}
      aria-label={label}
      aria-checked={isSwitch ? variant === 'switchOn' : undefined}
      onPress={() => onPress()}
      className="w-1/3 items-center gap-2 active:opacity-70">
      <View className={`h-[72px] w-[72px] items-center justify-center rounded-full ${classes}`}>
        <Icon name={icon} size={32} color={color} />
      </View>
      <AppText variant="label" numberOfLines={1} maxFontSizeMultiplier={1.3}>
        {label}
      </AppText>
    </Pressable>
  );
}
