import {api, type CallLog} from '../../api/generated';
import type {AppThunk} from '../types';
import {createFeed} from './createFeed';

export const callLogs = createFeed<CallLog>({resource: 'call-logs'}, call => call.startedAt);

/** Updates `call` in the cached history and detail. */
export function cacheCallLog(call: CallLog): AppThunk {
  return dispatch => {
    dispatch(callLogs.upsertRow(call));
    dispatch(api.util.updateQueryData('getCallLog', {id: call.id}, () => call));
  };
}
