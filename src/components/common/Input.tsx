import {useState, type ReactElement, type ReactNode, type Ref} from 'react';
import {TextInput, View, type TextInputProps} from 'react-native';

import {MAX_FONT_SCALES} from '../../constants/theme';
import {useTheme} from '../../providers/ThemeProvider';
import {LINING_NUMERALS} from './AppText';
import {Icon, type IconName} from './Icon';

export interface InputProps extends TextInputProps {
  ref?: Ref<TextInput>;
  icon?: IconName;
  trailing?: ReactNode;
  isInvalid?: boolean;
}

export function getInputBoxClasses(state: {isInvalid?: boolean; isFocused?: boolean}): string {
  const validBorder = state.isFocused ? 'border-accent' : 'border-input-border';
  const border = state.isInvalid ? 'border-danger' : validBorder;
  return `min-h-12 flex-row items-center rounded-input border bg-input pl-3 ${border}`;
}

export function Input({
  icon,
  trailing,
  isInvalid,
  onFocus,
  onBlur,
  ...inputProps
}: InputProps): ReactElement {
  const {colors} = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <View className={`gap-2 ${getInputBoxClasses({isInvalid, isFocused})}`}>
      {icon && <Icon name={icon} size={20} color="muted" />}
      <TextInput
        className={`-my-px min-w-0 flex-1 py-3 pl-0 pr-1.5 font-raleway text-[16px] text-foreground ${inputProps.multiline ? 'min-h-24' : 'min-h-12'}`}
        style={LINING_NUMERALS}
        maxFontSizeMultiplier={MAX_FONT_SCALES.body}
        textAlignVertical={inputProps.multiline ? 'top' : 'center'}
        placeholderTextColor={colors.muted}
        onFocus={event => {
          setIsFocused(true);
          onFocus?.(event);
        }}
        onBlur={event => {
          setIsFocused(false);
          onBlur?.(event);
        }}
        {...inputProps}
      />
      {trailing}
    </View>
  );
}
