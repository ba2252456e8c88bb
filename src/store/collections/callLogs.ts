import {api, type CallLog} from '../../api/generated';
import type {AppThunk} from '../types';
import {createFeed} from './createFeed';

export const callLogs = createFeed<CallLog>({resource: 'call-logs'}, call => call.startedAt);

/** Updates `call` in the cached history and detail. */
export function cacheCallLog(call: CallLog): AppThunk {
  return async dispatch => {
    dispatch(callLogs.upsertRow(call));
    // The response of a request in flight replaces the detail, and can predate `call`.
    await dispatch(api.util.getRunningQueryThunk('getCallLog', {id: call.id}));
    dispatch(api.util.updateQueryData('getCallLog', {id: call.id}, () => call));
  };
}
