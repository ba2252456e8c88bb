import type {ReactElement} from 'react';
import {ActivityIndicator, Pressable} from 'react-native';

import {MAX_FONT_SCALES} from '../../constants/theme';
import {useExclusiveAction} from '../../hooks/useExclusiveAction';
import {useTheme} from '../../providers/ThemeProvider';
import {useBlockTouches} from '../../providers/TouchBlockerProvider';
import {AppText} from './AppText';
import {BrandGradient} from './BrandGradient';
import {Icon, type IconName} from './Icon';

export const BUTTON_VARIANTS = {
  primary: {classes: 'bg-primary', color: 'on-primary'},
  gradient: {classes: 'overflow-hidden bg-primary', color: 'on-primary'},
  danger: {classes: 'bg-danger-solid', color: 'on-primary'},
  tinted: {classes: 'bg-tint-20', color: 'accent'},
  outline: {classes: 'border border-accent', color: 'accent'},
  neutral: {classes: 'bg-card-border', color: 'foreground'},
  link: {classes: '', color: 'accent'},
  dangerLink: {classes: '', color: 'danger'},
  plain: {classes: '', color: 'foreground'},
} as const;

export type ButtonVariant = keyof typeof BUTTON_VARIANTS;

const DISABLED_APPEARANCE = {classes: 'bg-card-border', color: 'secondary'} as const;

interface ButtonProps {
  label: string;
  /** While a returned promise is pending, the button shows a spinner and ignores taps. */
  onPress(): unknown;
  variant?: ButtonVariant;
  icon?: IconName;
  isDisabled?: boolean;
  isBusy?: boolean;
  accessibilityLabel?: string;
  className?: string;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  isDisabled = false,
  isBusy = false,
  accessibilityLabel = label,
  className = '',
}: ButtonProps): ReactElement {
  const {colors} = useTheme();
  const blockTouches = useBlockTouches();
  const {runAction, isRunning} = useExclusiveAction(() => {
    // `onPress` can close a sheet or reorder a list before the second tap of a double tap.
    blockTouches();
    return onPress();
  });
  const hasSpinner = isBusy || isRunning;
  const {classes, color} =
    isDisabled && !hasSpinner ? DISABLED_APPEARANCE : BUTTON_VARIANTS[variant];
  return (
    <Pressable
      role="button"
      aria-label={accessibilityLabel}
      aria-busy={hasSpinner}
      disabled={isDisabled || hasSpinner}
      onPress={runAction}
      className={`min-h-12 flex-row items-center justify-center gap-2 rounded-button px-5 py-3 active:opacity-70 ${classes} ${className}`}>
      {variant === 'gradient' && <BrandGradient isUnderText />}
      {hasSpinner && <ActivityIndicator color={colors[color]} />}
      {!hasSpinner && icon && <Icon name={icon} size={20} color={color} />}
      <AppText
        variant="strong"
        color={color}
        className="shrink text-center"
        numberOfLines={2}
        maxFontSizeMultiplier={MAX_FONT_SCALES.control}>
        {label}
      </AppText>
    </Pressable>
  );
}
