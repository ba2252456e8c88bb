import {onAppStateChange} from '../../utils/appState';
import {activeCallChanged, callEnded, selectActiveCall} from '../slices/callSlice';
import type {SiteContext} from '../types';
import {CallSession} from './CallSession';

/** Keeps a CallSession open while the store has an active call. */
export function startActiveCallListener(context: SiteContext): void {
  const {dispatch, getState, signal, socket, startListening} = context;
  let session: CallSession | undefined;

  function closeSession(): void {
    session?.close();
    session = undefined;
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
        await session.answer();
      } catch {
        // WebRTC rejected the offer or its ICE servers. The other phones continue to ring.
        dispatch(callEnded({callId: call.id, result: 'mediaFailed'}));
      }
    },
  });

  startListening({
    actionCreator: activeCallChanged,
    effect({payload: {isMuted}}) {
      if (isMuted !== undefined) {
        session?.connection.setMuted(isMuted);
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

  onAppStateChange(signal, appState => {
    if (appState === 'active') {
      session?.retryRefusedDevices();
    }
  });
  signal.addEventListener('abort', closeSession);
}
