import type {ReactElement} from 'react';
import {Pressable, View} from 'react-native';

import {AppText} from './AppText';

interface ToggleProps {
  label: string;
  value: boolean;
  onChange(value: boolean): void;
}

/** A labelled switch whose whole row is the touch target. */
export function Toggle({label, value, onChange}: ToggleProps): ReactElement {
  return (
    <Pressable
      role="switch"
      aria-checked={value}
      aria-label={label}
      onPress={() => onChange(!value)}
      className="min-h-12 flex-row items-center gap-3 active:opacity-70">
      <AppText variant="strong" className="flex-1">
        {label}
      </AppText>
      <View
        className={`w-12 rounded-full p-1 ${value ? 'items-end bg-primary' : 'items-start bg-muted'}`}>
        <View className="h-5 w-5 rounded-full bg-on-primary" />
      </View>
    </Pressable>
  );
}
