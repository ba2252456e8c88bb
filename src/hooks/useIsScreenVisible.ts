import {useIsFocused} from '@react-navigation/native';
import {useSyncExternalStore} from 'react';
import {AppState} from 'react-native';

import {useAppSelector} from '../store/hooks';
import {selectDisplayedCall} from '../store/slices/callSlice';

function subscribeToAppState(listener: () => void): () => void {
  const subscription = AppState.addEventListener('change', listener);
  return () => subscription.remove();
}

function isAppInBackground(): boolean {
  return AppState.currentState === 'background';
}

/** True while the screen is focused, in the foreground, and without a call, even a minimized one. */
export function useIsScreenVisible(): boolean {
  const isFocused = useIsFocused();
  const isInBackground = useSyncExternalStore(subscribeToAppState, isAppInBackground);
  const hasCall = useAppSelector(state => selectDisplayedCall(state) !== null);
  return isFocused && !isInBackground && !hasCall;
}
