import {vars} from 'nativewind';
import {createContext, useContext, type PropsWithChildren, type ReactElement} from 'react';
import {StatusBar, useColorScheme, View} from 'react-native';

import {PALETTES, type ColorScheme, type Palette} from '../constants/theme';
import {useAppSelector} from '../store/hooks';
import {selectPreferences} from '../store/slices/preferencesSlice';

const COLOR_VARIABLES = {light: vars(PALETTES.light), dark: vars(PALETTES.dark)};

const SchemeContext = createContext<ColorScheme>('light');

export function useTheme(): {scheme: ColorScheme; colors: Palette} {
  const scheme = useContext(SchemeContext);
  return {scheme, colors: PALETTES[scheme]};
}

type ThemeScopeProps = PropsWithChildren<{scheme: ColorScheme; className?: string}>;

/** Applies the palette of `scheme` to the color classes and useTheme() of its descendants. */
export function ThemeScope({scheme, className, children}: ThemeScopeProps): ReactElement {
  return (
    <SchemeContext value={scheme}>
      <View style={COLOR_VARIABLES[scheme]} className={className}>
        {children}
      </View>
    </SchemeContext>
  );
}

export function ThemeProvider({children}: PropsWithChildren): ReactElement {
  const {theme} = useAppSelector(selectPreferences);
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const scheme = theme === 'system' ? systemScheme : theme;
  return (
    <ThemeScope scheme={scheme} className="flex-1 bg-page">
      <StatusBar barStyle={scheme === 'dark' ? 'light-content' : 'dark-content'} />
      {children}
    </ThemeScope>
  );
}
