import {useEffect, type ReactElement} from 'react';
import {BackHandler, Keyboard, Platform, View} from 'react-native';

import {MinimizedCallBar} from '../../components/calls/MinimizedCallBar';
import {useAppSelector} from '../../store/hooks';
import {selectActiveCall, selectIsCallVisible} from '../../store/slices/callSlice';
import {CallScreen} from './CallScreen';

/**
 * Covers the navigator during a call, so the screen beneath keeps its state. It is a plain view
 * because iOS cannot present a native modal over another.
 */
export function CallOverlay(): ReactElement | null {
  const isCallVisible = useAppSelector(selectIsCallVisible);
  const activeCall = useAppSelector(selectActiveCall);

  useEffect(() => {
    if (!isCallVisible) {
      return;
    }
    Keyboard.dismiss();
    if (Platform.OS !== 'android') {
      return;
    }
    // Back would otherwise close the screen beneath.
    const backSubscription = BackHandler.addEventListener('hardwareBackPress', () => true);
    return () => backSubscription.remove();
  }, [isCallVisible]);

  if (!isCallVisible) {
    return activeCall && <MinimizedCallBar activeCall={activeCall} />;
  }
  return (
    <View aria-modal role="dialog" className="absolute inset-0">
      <CallScreen />
    </View>
  );
}
