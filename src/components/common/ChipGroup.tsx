import type {ReactElement} from 'react';
import {Pressable, ScrollView, View} from 'react-native';

import {AppText} from './AppText';

interface ChipGroupProps<Value> {
  options: {value: Value; label: string}[];
  selectedValue: Value;
  onSelect(value: NoInfer<Value>): void;
}

export function ChipGroup<Value extends string>({
  options,
  selectedValue,
  onSelect,
}: ChipGroupProps<Value>): ReactElement {
  return (
    <View role="radiogroup">
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        contentContainerClassName="gap-2">
        {options.map(({value, label}) => (
          <Chip
            key={value}
            label={label}
            isSelected={value === selectedValue}
            onPress={() => onSelect(value)}
          />
        ))}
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
      <View className={`min-w-12 items-center rounded-full border px-3.5 py-1.5 ${stateClasses}`}>
        <AppText
          variant={isSelected ? 'label' : 'detail'}
          color={isSelected ? 'accent' : 'secondary'}>
          {label}
        </AppText>
      </View>
    </Pressable>
  );
}
