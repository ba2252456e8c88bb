import {createSlice, type PayloadAction} from '@reduxjs/toolkit';

import type {CallLog} from '../../api/generated';
import type {CaptureDevice} from '../../services/CallMedia';
import type {ActiveCall, CallResult, CallState, IncomingCall} from '../calls/types';

const MAX_RECENT_CALL_COUNT = 100;

const initialState: CallState = {
  ringingCalls: [],
  activeCall: null,
  endedCall: null,
  recentCallIds: [],
  deviceAvailability: {microphone: true, camera: true},
};

function getDisplayedCall({activeCall, endedCall, ringingCalls}: CallState): IncomingCall | null {
  return activeCall?.call ?? endedCall?.call ?? ringingCalls[0] ?? null;
}

function getEndResult({outcome, answeredBy}: CallLog): CallResult {
  if (outcome !== 'missed') {
    return 'ended';
  }
  return answeredBy === null ? 'missed' : 'connectionLost';
}

function addRecentCallId(state: CallState, callId: string): void {
  state.recentCallIds = [...state.recentCallIds, callId].slice(-MAX_RECENT_CALL_COUNT);
}

function removeCall(state: CallState, callId: string): void {
  const index = state.ringingCalls.findIndex(call => call.id === callId);
  if (index >= 0) {
    state.ringingCalls.splice(index, 1);
  }
  if (state.activeCall?.call.id === callId) {
    state.activeCall = null;
  }
}

function endCall(state: CallState, callId: string, result: CallResult): void {
  const call = getDisplayedCall(state);
  if (call?.id === callId) {
    state.endedCall ??= {call, result};
  }
  removeCall(state, callId);
}

export const callSlice = createSlice({
  name: 'call',
  initialState,
  reducers: {
    callReceived(state, {payload: call}: PayloadAction<IncomingCall>) {
      if (!state.recentCallIds.includes(call.id)) {
        addRecentCallId(state, call.id);
        state.ringingCalls.push(call);
        state.endedCall = null;
      }
    },
    /** The user answered the ringing call with this id. It replaces the active call. */
    callAnswered(state, {payload: callId}: PayloadAction<string>) {
      const call = state.ringingCalls.find(({id}) => id === callId);
      if (call?.offer === null) {
        endCall(state, callId, 'testPassed');
      } else if (call) {
        removeCall(state, callId);
        state.endedCall = null;
        state.activeCall = {
          call,
          isAccepted: false,
          isMediaConnected: false,
          connectedAtMs: null,
          videoUrl: null,
          isMicrophoneCaptured: false,
          isMuted: false,
          isSpeakerOn: true,
          isMinimized: false,
        };
      }
    },
    /** The user declined the ringing call with this id. */
    callDeclined(state, {payload: callId}: PayloadAction<string>) {
      if (state.activeCall?.call.id !== callId) {
        removeCall(state, callId);
      }
    },
    callHungUp(state) {
      state.activeCall = null;
    },
    callEnded(state, {payload}: PayloadAction<{callId: string; result: CallResult}>) {
      endCall(state, payload.callId, payload.result);
    },
    /** The server reported that a call was answered or has ended. */
    callLogUpdated(state, {payload: callLog}: PayloadAction<CallLog>) {
      addRecentCallId(state, callLog.id);
      const displayedCall = getDisplayedCall(state);
      if (displayedCall?.id === callLog.id) {
        displayedCall.answeredByName = callLog.answeredByName;
      }
      if (callLog.state === 'ended') {
        endCall(state, callLog.id, getEndResult(callLog));
      } else if (state.activeCall?.call.id !== callLog.id) {
        // For the active call, only the acknowledgement tells which phone answered first.
        endCall(state, callLog.id, 'answeredElsewhere');
      }
    },
    activeCallChanged({activeCall}, action: PayloadAction<Partial<Omit<ActiveCall, 'call'>>>) {
      if (activeCall) {
        Object.assign(activeCall, action.payload);
      }
    },
    deviceChecked(state, action: PayloadAction<{device: CaptureDevice; isAvailable: boolean}>) {
      state.deviceAvailability[action.payload.device] = action.payload.isAvailable;
    },
    callResultDismissed(state) {
      state.endedCall = null;
    },
    callsCleared: () => initialState,
  },
  selectors: {
    selectRingingCalls: state => state.ringingCalls,
    selectActiveCall: state => state.activeCall,
    selectEndedCall: state => state.endedCall,
    selectDisplayedCall: getDisplayedCall,
    selectWaitingCall: state => state.ringingCalls.find(call => call !== getDisplayedCall(state)),
    /** True while the call screen covers the app. A waiting call restores a minimized call. */
    selectIsCallVisible: state =>
      state.activeCall?.isMinimized
        ? state.ringingCalls.length > 0
        : getDisplayedCall(state) !== null,
    selectIsMicrophoneCaptured: state => state.activeCall?.isMicrophoneCaptured ?? false,
    selectDeviceAvailability: state => state.deviceAvailability,
  },
});

export const {
  activeCallChanged,
  callAnswered,
  callDeclined,
  callEnded,
  callHungUp,
  callLogUpdated,
  callReceived,
  callResultDismissed,
  callsCleared,
  deviceChecked,
} = callSlice.actions;

export const {
  selectActiveCall,
  selectDeviceAvailability,
  selectDisplayedCall,
  selectEndedCall,
  selectIsCallVisible,
  selectIsMicrophoneCaptured,
  selectRingingCalls,
  selectWaitingCall,
} = callSlice.selectors;
