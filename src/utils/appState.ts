import {AppState, type AppStateStatus} from 'react-native';

/** False in the iOS state `inactive`, in which the app is still visible. */
export function isAppInBackground(): boolean {
  return AppState.currentState === 'background';
}

/** Calls `listener` on each change until `signal` aborts. */
export function onAppStateChange(
  signal: AbortSignal,
  listener: (appState: AppStateStatus) => void,
): void {
  const subscription = AppState.addEventListener('change', listener);
  signal.addEventListener('abort', () => subscription.remove());
}

/** Calls `callback` now, or when the app next leaves the background. */
export function runInForeground(callback: () => void): void {
  if (!isAppInBackground()) {
    return callback();
  }
  const subscription = AppState.addEventListener('change', appState => {
    if (appState !== 'background') {
      subscription.remove();
      callback();
    }
  });
}
