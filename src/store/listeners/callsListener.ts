import {SECOND_MS} from '../../constants/timing';
import {i18n} from '../../i18n';
import {onAppStateChange} from '../../utils/appState';
import {showToast} from '../../utils/toast';
import {startActiveCallListener} from '../calls/activeCallListener';
import {startCallAudioListener} from '../calls/callAudioListener';
import {checkCaptureDevices} from '../calls/captureDevices';
import {
  fetchRingingCalls,
  getRemainingRingMs,
  receiveCall,
  receiveTestRing,
} from '../calls/ringingThunks';
import {cacheCallLog} from '../collections/callLogs';
import {
  callDeclined,
  callEnded,
  callLogUpdated,
  callReceived,
  callResultDismissed,
  callsCleared,
  selectEndedCall,
  selectRingingCalls,
  selectWaitingCall,
} from '../slices/callSlice';
import type {RootState, SiteContext} from '../types';

const RESULT_DISPLAY_MS = 3 * SECOND_MS;

function selectIsRinging(state: RootState, callId: string): boolean {
  return selectRingingCalls(state).some(call => call.id === callId);
}

function subscribeToCallEvents({dispatch, getState, signal, socket}: SiteContext): void {
  socket.on('connect', () => dispatch(fetchRingingCalls()));
  socket.on('test_ring', testRing => dispatch(receiveTestRing(testRing)));
  socket.on('call_ringing', call => {
    dispatch(receiveCall(call));
    if (dispatch(getRemainingRingMs(call)) <= 0) {
      // The phone's clock may have changed. The response measures the clock offset again.
      dispatch(fetchRingingCalls());
    }
  });
  socket.on('call_answered', call => {
    if (selectWaitingCall(getState())?.id === call.id) {
      const names = {name: call.answeredByName, intercom: call.intercomName};
      showToast('success', i18n.t('calls.waitingAnswered', names));
    }
    dispatch(callLogUpdated(call));
  });
  socket.on('call_ended', call => dispatch(callLogUpdated(call)));
  for (const eventName of ['call_ringing', 'call_answered', 'call_ended'] as const) {
    socket.on(eventName, call => dispatch(cacheCallLog(call)));
  }

  onAppStateChange(signal, appState => {
    if (appState === 'active') {
      dispatch(fetchRingingCalls());
    }
  });
}

export function startCallsListener(context: SiteContext): void {
  const {dispatch, getState, signal, socket, startListening} = context;

  startCallAudioListener(context);
  startActiveCallListener(context);
  subscribeToCallEvents(context);

  startListening({
    actionCreator: callReceived,
    async effect({payload: call}, {delay}) {
      dispatch(checkCaptureDevices(call));
      await delay(dispatch(getRemainingRingMs(call)));
      if (selectIsRinging(getState(), call.id)) {
        dispatch(callEnded({callId: call.id, result: 'missed'}));
      }
    },
  });

  startListening({
    actionCreator: callDeclined,
    effect({payload: callId}, {getOriginalState}) {
      if (selectRingingCalls(getOriginalState()).find(call => call.id === callId)?.offer) {
        socket.emit('call_decline', {callId});
      }
    },
  });

  startListening({
    predicate: (_action, state, previousState) =>
      selectEndedCall(state) !== null && selectEndedCall(state) !== selectEndedCall(previousState),
    async effect(_action, {cancelActiveListeners, delay}) {
      cancelActiveListeners();
      await delay(RESULT_DISPLAY_MS);
      dispatch(callResultDismissed());
    },
  });

  signal.addEventListener('abort', () => dispatch(callsCleared()));
}
