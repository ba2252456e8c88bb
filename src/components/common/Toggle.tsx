import type {ReactElement} from 'react';
import {Pressable, Switch, View} from 'react-native';

import {useTheme} from '../../providers/ThemeProvider';
import {AppText} from './AppText';

interface ToggleProps {
  label: string;
  value: boolean;
  onChange(value: boolean): void;
}

/** A labelled switch whose whole row is the touch target. */
export function Toggle({label, value, onChange}: ToggleProps): ReactElement {
  const {colors} = useTheme();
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
      <View aria-hidden className="pointer-events-none">
        <Switch
          value={value}
          trackColor={{false: colors.muted, true: colors.primary}}
          thumbColor={colors['on-primary']}
        />
      </View>
    </Pressable>
  );
}
