import {isPermanentError} from '../../api/errors';
import {selectIsOffline} from '../slices/connectionSlice';
import type {AppThunk, RootState} from '../types';
import {deleteEntry, saveEntry} from './persistence';
import {selectPendingEntries} from './selectors';
import {sendWrite} from './sendWrite';
import type {QueueEntry} from './types';

export function selectNextEntry(state: RootState): QueueEntry | undefined {
  return selectIsOffline(state) ? undefined : selectPendingEntries(state)[0];
}

/** Sends pending entries in order until none is left, one fails temporarily, or `signal` aborts. */
export function replayQueue(signal: AbortSignal): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    let nextEntry = selectNextEntry(getState());
    while (nextEntry && !signal.aborted) {
      const entry = {...nextEntry, wasSent: true};
      await dispatch(saveEntry(entry));
      const error = await dispatch(sendWrite(entry.write, {queued: true}));
      if (signal.aborted || (error && !isPermanentError(error))) {
        return;
      }
      await dispatch(error ? saveEntry({...entry, rejection: error}) : deleteEntry(entry));
      nextEntry = selectNextEntry(getState());
    }
  };
}
