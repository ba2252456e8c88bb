import type {ReactElement} from 'react';
import {Text, type TextProps, type TextStyle} from 'react-native';

import {MAX_FONT_SCALES, type ColorName} from '../../constants/theme';
import {useTheme} from '../../providers/ThemeProvider';

/** Raleway's default zero looks like the letter o. */
export const LINING_NUMERALS: TextStyle = {fontVariant: ['lining-nums']};

const VARIANT_CLASSES = {
  display: 'font-raleway-bold text-3xl',
  title: 'font-raleway-bold text-xl',
  heading: 'font-raleway-bold text-lg',
  strong: 'font-raleway-semibold text-base',
  body: 'font-raleway text-base',
  label: 'font-raleway-semibold text-sm',
  detail: 'font-raleway text-sm',
  caption: 'font-raleway-semibold text-xs',
};

interface AppTextProps extends TextProps {
  variant?: keyof typeof VARIANT_CLASSES;
  color?: ColorName;
}

export function AppText({
  variant = 'body',
  color = variant === 'detail' ? 'secondary' : 'foreground',
  className = '',
  ...textProps
}: AppTextProps): ReactElement {
  const {colors} = useTheme();
  const isTitle = variant === 'display' || variant === 'title';
  return (
    <Text
      className={`min-w-0 ${VARIANT_CLASSES[variant]} ${className}`}
      style={{...LINING_NUMERALS, color: colors[color]}}
      maxFontSizeMultiplier={isTitle ? MAX_FONT_SCALES.title : MAX_FONT_SCALES.body}
      {...textProps}
    />
  );
}
