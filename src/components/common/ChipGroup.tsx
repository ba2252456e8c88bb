import type {ReactElement} from 'react';
import {Pressable, ScrollView, View} from 'react-native';

import {MAX_FONT_SCALES} from '../../constants/theme';
import {AppText} from './AppText';

interface ChipGroupProps<Value> {
  /** A `count` of zero is omitted, because a list that has not loaded also counts zero. */
  options: {value: Value; label: string; count?: number}[];
  selectedValue: Value;
  /** Scrolls one row that includes the screen padding. By default the chips wrap. */
  isScrollable?: boolean;
  onSelect(value: NoInfer<Value>): void;
}

export function ChipGroup<Value extends string>({
  options,
  selectedValue,
  isScrollable = false,
  onSelect,
}: ChipGroupProps<Value>): ReactElement {
  const chips = options.map(({value, label, count}) => (
    <Chip
      key={value}
      label={count ? `${label} ${count}` : label}
      isSelected={value === selectedValue}
      onPress={() => onSelect(value)}
    />
  ));

  if (!isScrollable) {
    return (
      <View role="radiogroup" className="flex-row flex-wrap gap-x-2">
        {chips}
      </View>
    );
  }
  return (
    <View role="radiogroup">
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        contentContainerClassName="gap-2 px-4">
        {chips}
      </ScrollView>
    </View>
  );
}

interface ChipProps {
  label: string;
  isSelected: boolean;
  onPress(): void;
}

function Chip({label, isSelected, onPress}: ChipProps): ReactElement {
  const stateClasses = isSelected ? 'border-accent bg-tint-20' : 'border-input-border';
  return (
    <Pressable
      role="radio"
      aria-checked={isSelected}
      onPress={onPress}
      className="min-h-12 justify-center active:opacity-60">
      <View className={`min-w-12 items-center rounded-full border px-3 py-1.5 ${stateClasses}`}>
        <AppText
          variant={isSelected ? 'label' : 'detail'}
          color={isSelected ? 'accent' : 'secondary'}
          maxFontSizeMultiplier={MAX_FONT_SCALES.control}>
          {label}
        </AppText>
      </View>
    </Pressable>
  );
}
