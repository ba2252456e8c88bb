import {DarkTheme, DefaultTheme, NavigationContainer} from '@react-navigation/native';
import type {ReactElement} from 'react';

import {ToastHost} from '../components/common/ToastHost';
import {useTheme} from '../providers/ThemeProvider';
import {CallOverlay} from '../screens/calls/CallOverlay';
import {useAppSelector} from '../store/hooks';
import {selectIsRehydrated} from '../store/rootReducer';
import {navigationRef} from './navigationRef';
import {RootStack} from './RootStack';

export function RootNavigator(): ReactElement | null {
  const {scheme, colors} = useTheme();
  const isRehydrated = useAppSelector(selectIsRehydrated);
  if (!isRehydrated) {
    return null;
  }

  const navigationTheme = {
    ...(scheme === 'dark' ? DarkTheme : DefaultTheme),
    colors: {
      primary: colors.accent,
      background: colors.page,
      card: colors.card,
      text: colors.foreground,
      border: colors['card-border'],
      notification: colors['danger-solid'],
    },
  };
  return (
    <NavigationContainer ref={navigationRef} theme={navigationTheme}>
      <RootStack />
      <CallOverlay />
      <ToastHost />
    </NavigationContainer>
  );
}
