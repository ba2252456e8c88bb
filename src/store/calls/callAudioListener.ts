import {Vibration} from 'react-native';

import type {AudioMode} from '../../services/CallMedia';
import {isAppInBackground, onAppStateChange} from '../../utils/appState';
import {selectActiveCall, selectRingingCalls} from '../slices/callSlice';
import type {RootState, SiteContext} from '../types';

function selectAudioMode(state: RootState): AudioMode {
  if (selectActiveCall(state) !== null) {
    return 'inCall';
  }
  return selectRingingCalls(state).length > 0 ? 'ringing' : 'idle';
}

/** Applies the call state to the ringtone, vibration and audio route. */
export function startCallAudioListener({
  getState,
  services: {callMedia},
  signal,
  startListening,
}: SiteContext): void {
  function updateAudioMode(): void {
    const mode = selectAudioMode(getState());
    // In the background, the call's notification plays the ringtone.
    callMedia.setAudioMode(mode === 'ringing' && isAppInBackground() ? 'idle' : mode);
  }

  startListening({
    predicate: (_action, state, previousState) =>
      selectAudioMode(state) !== selectAudioMode(previousState),
    effect: updateAudioMode,
  });
  onAppStateChange(signal, updateAudioMode);
  signal.addEventListener('abort', () => callMedia.setAudioMode('idle'));

  // A call starts on the default route, which prefers a headset, so only a change is applied.
  startListening({
    predicate(_action, state, previousState) {
      const call = selectActiveCall(state);
      const previousCall = selectActiveCall(previousState);
      return (
        call !== null && previousCall !== null && call.isSpeakerOn !== previousCall.isSpeakerOn
      );
    },
    effect: () => callMedia.setSpeakerOn(selectActiveCall(getState())?.isSpeakerOn === true),
  });

  // A waiting call vibrates once, so that the active call stays audible.
  startListening({
    predicate: (_action, state, previousState) =>
      selectAudioMode(state) === 'inCall' &&
      selectRingingCalls(state).length > selectRingingCalls(previousState).length,
    effect: () => Vibration.vibrate(),
  });
}
