import type {CallLog, PaginatedCallLogList, TestRing} from '../../api/generated';
import {i18n} from '../../i18n';
import {getServerTimeMs} from '../sessionThunks';
import {callEnded, callReceived, selectRingingCalls} from '../slices/callSlice';
import {selectProfile, selectSiteKey} from '../slices/sessionSlice';
import type {AppThunk} from '../types';
import type {IncomingCall} from './types';

/** Returns the time until `call.expiresAt` on the server's clock. */
export function getRemainingRingMs(call: IncomingCall): AppThunk<number> {
  return dispatch => Date.parse(call.expiresAt) - dispatch(getServerTimeMs());
}

function ringUnlessExpired(call: IncomingCall): AppThunk {
  return (dispatch, getState) => {
    if (selectSiteKey(getState()) !== null && dispatch(getRemainingRingMs(call)) > 0) {
      dispatch(callReceived(call));
    }
  };
}

/** Rings `call` unless it has expired, has already rung here, or the user has declined it. */
export function receiveCall(call: CallLog): AppThunk {
  return (dispatch, getState) => {
    const profile = selectProfile(getState());
    if (call.state === 'ringing' && profile && !call.declinedBy.includes(profile.id)) {
      dispatch(ringUnlessExpired(call));
    }
  };
}

/** Rings a call without media, so that the test covers the same path as an intercom's call. */
export function receiveTestRing(testRing: TestRing): AppThunk {
  return ringUnlessExpired({
    ...testRing,
    intercomName: i18n.t('calls.testRing'),
    accessPointId: null,
    cameraId: null,
    hasDisplay: false,
    answeredByName: null,
    offer: null,
  });
}

/** Applies the starts and ends of ringing whose socket events were lost. */
export function fetchRingingCalls(): AppThunk<Promise<void>> {
  return async (dispatch, getState, {httpClient}) => {
    const callsBeforeFetch = selectRingingCalls(getState());
    // The query cache is bypassed: it would reuse a request that hangs on the lost connection.
    const {data, error} = await httpClient.sendAuthenticated<PaginatedCallLogList>({
      url: '/call-logs',
      params: {state: 'ringing'},
    });
    if (error) {
      return;
    }
    const fetchedCalls = data.results;
    selectRingingCalls(getState())
      .filter(call => call.offer !== null && callsBeforeFetch.includes(call))
      .filter(call => !fetchedCalls.some(({id}) => id === call.id))
      .forEach(call => dispatch(callEnded({callId: call.id, result: 'ended'})));
    // The response is newest first.
    fetchedCalls.reverse().forEach(call => dispatch(receiveCall(call)));
  };
}
