import {useSyncExternalStore} from 'react';
import {AppState} from 'react-native';

import {isAppInBackground} from '../utils/appState';

function subscribeToAppState(listener: () => void): () => void {
  const subscription = AppState.addEventListener('change', listener);
  return () => subscription.remove();
}

export function useIsInBackground(): boolean {
  return useSyncExternalStore(subscribeToAppState, isAppInBackground);
}
