import {DarkTheme, DefaultTheme, NavigationContainer} from '@react-navigation/native';
import {useState, type ReactElement} from 'react';
import {View} from 'react-native';
import {SafeAreaProvider} from 'react-native-safe-area-context';

import {ToastHost} from '../components/common/ToastHost';
import {useKeepScreenOn} from '../hooks/useKeepScreenOn';
import {useTheme} from '../providers/ThemeProvider';
import {CallOverlay} from '../screens/calls/CallOverlay';
import {useAppSelector} from '../store/hooks';
import {selectIsRehydrated} from '../store/rootReducer';
import {selectIsCallVisible} from '../store/slices/callSlice';
import {selectIsOverLockScreen} from '../store/slices/notificationSlice';
import {navigationRef} from './navigationRef';
import {NotificationRouter} from './NotificationRouter';
import {RootStack} from './RootStack';

export function RootNavigator(): ReactElement | null {
  const {scheme, colors} = useTheme();
  const isRehydrated = useAppSelector(selectIsRehydrated);
  const isCallVisible = useAppSelector(selectIsCallVisible);
  const isOverLockScreen = useAppSelector(selectIsOverLockScreen);
  const [isReady, setIsReady] = useState(false);
  useKeepScreenOn();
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
    <NavigationContainer
      ref={navigationRef}
      theme={navigationTheme}
      onReady={() => setIsReady(true)}>
      <View collapsable={false} aria-hidden={isCallVisible} className="flex-1">
        {/* Measures its own insets: the minimized call bar already covers the bottom one. */}
        <SafeAreaProvider>
          <RootStack />
        </SafeAreaProvider>
      </View>
      {isReady && <NotificationRouter />}
      <CallOverlay />
      {/* Toasts go to the host that mounted last, and LockScreenRoot has its own. */}
      {!isOverLockScreen && <ToastHost />}
    </NavigationContainer>
  );
}
