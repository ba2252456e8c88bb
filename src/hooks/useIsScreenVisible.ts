import {useIsFocused} from '@react-navigation/native';

import {useAppSelector} from '../store/hooks';
import {selectDisplayedCall} from '../store/slices/callSlice';
import {useIsInBackground} from './useIsInBackground';

/** True while the screen is focused, in the foreground, and without a call, even a minimized one. */
export function useIsScreenVisible(): boolean {
  const isFocused = useIsFocused();
  const isInBackground = useIsInBackground();
  const hasCall = useAppSelector(state => selectDisplayedCall(state) !== null);
  return isFocused && !isInBackground && !hasCall;
}
