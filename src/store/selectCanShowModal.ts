import {selectIsCallVisible} from './slices/callSlice';
import {selectIsOverLockScreen} from './slices/notificationSlice';
import type {RootState} from './types';

/**
 * A native modal would cover the call screen. Android also attaches it to the activity that resumed
 * last, so after a call over the lock screen it would appear there.
 */
export function selectCanShowModal(state: RootState): boolean {
  return !selectIsCallVisible(state) && !selectIsOverLockScreen(state);
}
