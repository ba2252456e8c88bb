import type {ReactElement} from 'react';
import {Pressable} from 'react-native';

import {BUTTON_VARIANTS, type ButtonVariant} from './Button';
import {Icon, type IconName} from './Icon';

interface IconButtonProps {
  icon: IconName;
  /** Read by screen readers. */
  label: string;
  onPress(): void;
  variant?: ButtonVariant;
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'plain',
}: IconButtonProps): ReactElement {
  const {classes, color} = BUTTON_VARIANTS[variant];
  return (
    <Pressable
      role="button"
      aria-label={label}
      onPress={() => onPress()}
      className={`h-12 w-12 items-center justify-center rounded-button active:opacity-60 ${classes}`}>
      <Icon name={icon} color={color} />
    </Pressable>
  );
}
