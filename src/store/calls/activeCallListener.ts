import {AppState} from 'react-native';

import {activeCallChanged, callEnded, selectActiveCall} from '../slices/callSlice';
import type {SiteContext} from '../types';
import {CallSession} from './CallSession';

/** Keeps a CallSession open while the store has an active call. */
export function startActiveCallListener(context: SiteContext): void {
  const {dispatch, getState, services, signal, socket, startListening} = context;
  const {callMedia} = services;
  let session: CallSession | undefined;

  function closeSession(): void {
    if (session) {
      session.close();
      session = undefined;
      callMedia.stopAudioSession();
    }
  }

  startListening({
    predicate: (_action, state, previousState) =>
      selectActiveCall(state)?.call.id !== selectActiveCall(previousState)?.call.id,
    async effect() {
      closeSession();
      const call = selectActiveCall(getState())?.call;
      if (!call?.offer) {
        return;
      }
      try {
        session = new CallSession(context, call, call.offer);
        callMedia.startAudioSession();
        await session.answer();
      } catch {
        // WebRTC rejected the offer or its ICE servers. The other phones continue to ring.
        dispatch(callEnded({callId: call.id, result: 'mediaFailed'}));
      }
    },
  });

  startListening({
    actionCreator: activeCallChanged,
    effect({payload: {isMuted, isSpeakerOn}}) {
      if (isMuted !== undefined) {
        session?.connection.setMuted(isMuted);
      }
      if (isSpeakerOn !== undefined) {
        callMedia.setSpeakerOn(isSpeakerOn);
      }
    },
  });

  socket.on('call_candidate', ({callId, candidate}) => {
    if (session?.call.id === callId && candidate) {
      session.connection.addRemoteCandidate(candidate);
    }
  });

  // The server ends a call when the socket that answered it closes.
  socket.on('disconnect', () => {
    if (session) {
      dispatch(callEnded({callId: session.call.id, result: 'connectionLost'}));
    }
  });

  const appStateSubscription = AppState.addEventListener('change', appState => {
    if (appState === 'active') {
      session?.retryRefusedDevices();
    }
  });
  signal.addEventListener('abort', () => {
    appStateSubscription.remove();
    closeSession();
  });
}
