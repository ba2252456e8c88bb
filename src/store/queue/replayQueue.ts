import {isPermanentError, toStorageError, type ApiError} from '../../api/errors';
import {selectIsOffline} from '../slices/connectionSlice';
import {attemptFailed, entrySaved} from '../slices/queueSlice';
import {selectSiteKey} from '../slices/sessionSlice';
import type {RootState, SiteContext} from '../types';
import {deleteEntries, saveEntry} from './persistence';
import {isPhotoEntry, isPrerequisite} from './rules';
import {selectPendingEntries} from './selectors';
import {sendWrite} from './sendWrite';
import type {QueueEntry} from './types';

export type NextEntrySelector = (state: RootState) => QueueEntry | undefined;

function selectSendableEntries(state: RootState): QueueEntry[] {
  const {siteKey, lockCount} = state.queue;
  const canReplay = siteKey === selectSiteKey(state) && lockCount === 0 && !selectIsOffline(state);
  return canReplay ? selectPendingEntries(state) : [];
}

export function selectNextJsonEntry(state: RootState): QueueEntry | undefined {
  return selectSendableEntries(state).find(entry => !isPhotoEntry(entry));
}

export function selectNextPhotoEntry(state: RootState): QueueEntry | undefined {
  const entries = selectSendableEntries(state);
  return entries.find(
    entry => isPhotoEntry(entry) && !entries.some(other => isPrerequisite(other, entry)),
  );
}

/** Sends entries one by one until none is left, one fails temporarily, or the session ends. */
export async function replayQueue(
  context: SiteContext,
  selectNextEntry: NextEntrySelector,
): Promise<void> {
  const {dispatch, getState, signal} = context;
  let entry = selectNextEntry(getState());
  while (entry && !signal.aborted) {
    const error = await replayEntry(context, entry).catch(toStorageError);
    if (error) {
      dispatch(attemptFailed({sequence: entry.sequence, error}));
      return;
    }
    entry = selectNextEntry(getState());
  }
}

/** Resolves to the error if `pendingEntry` has to be retried. */
async function replayEntry(
  {dispatch, signal, siteKey}: SiteContext,
  pendingEntry: QueueEntry,
): Promise<ApiError | undefined> {
  const entry = {...pendingEntry, wasSent: true};
  // Dispatched before the first await, so that no edit or discard can start in between.
  dispatch(entrySaved(entry));
  await dispatch(saveEntry(siteKey, entry));
  if (signal.aborted) {
    return;
  }
  const error = await dispatch(sendWrite(entry.write, {queued: true}));
  if (signal.aborted || (error && !isPermanentError(error))) {
    return error;
  }
  await dispatch(
    error ? saveEntry(siteKey, {...entry, rejection: error}) : deleteEntries(siteKey, [entry]),
  );
}
