import {AppState, Vibration} from 'react-native';

import {selectActiveCall, selectRingingCalls} from '../slices/callSlice';
import type {RootState, SiteContext} from '../types';

function selectNeedsRingtone(state: RootState): boolean {
  return selectRingingCalls(state).length > 0 && selectActiveCall(state) === null;
}

/** Rings in the foreground. In the background, the call's notification plays the ringtone. */
export function startRingtoneListener({
  getState,
  services: {callMedia},
  signal,
  startListening,
}: SiteContext): void {
  let isInBackground = AppState.currentState === 'background';
  let isRinging = false;

  function updateRingtone(): void {
    const shouldRing = !signal.aborted && !isInBackground && selectNeedsRingtone(getState());
    if (shouldRing && !isRinging) {
      callMedia.startRinging();
    } else if (!shouldRing && isRinging) {
      callMedia.stopRinging();
    }
    isRinging = shouldRing;
  }

  startListening({
    predicate: (_action, state, previousState) =>
      selectNeedsRingtone(state) !== selectNeedsRingtone(previousState),
    effect: updateRingtone,
  });

  // A waiting call vibrates once, so that the active call stays audible.
  startListening({
    predicate: (_action, state, previousState) =>
      selectActiveCall(state) !== null &&
      selectRingingCalls(state).length > selectRingingCalls(previousState).length,
    effect: () => Vibration.vibrate(),
  });

  const appStateSubscription = AppState.addEventListener('change', appState => {
    isInBackground = appState === 'background';
    updateRingtone();
  });
  signal.addEventListener('abort', () => {
    appStateSubscription.remove();
    updateRingtone();
  });
}
