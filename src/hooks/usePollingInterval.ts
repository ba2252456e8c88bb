import {useIsFocused} from '@react-navigation/native';

import {POLL_INTERVAL_MS} from '../constants/timing';
import {useIsInBackground} from './useIsInBackground';

/** Returns POLL_INTERVAL_MS while the screen is focused and in the foreground, and otherwise 0. */
export function usePollingInterval(): number {
  const isFocused = useIsFocused();
  // Android's connection service keeps timers running in the background.
  const isInBackground = useIsInBackground();
  return isFocused && !isInBackground ? POLL_INTERVAL_MS : 0;
}
