import {toStorageError, type ApiError} from '../../api/errors';
import {queueLocked, queueUnlocked, selectQueueEntries} from '../slices/queueSlice';
import type {AppThunk, RootState} from '../types';
import {deleteEntries, saveEntry} from './persistence';
import {isCreateEntry, isEntryChangeable, isPrerequisite} from './rules';
import {selectEntry} from './selectors';
import {validateQueuedWrite} from './submitWrite';
import type {QueueEntry, Write} from './types';

/** Resolves to the error, if any. */
type ChangeThunk = AppThunk<Promise<ApiError | undefined>>;

const ALREADY_SENT_ERROR: ApiError = {
  status: null,
  code: 'already_sent',
  detail: 'Only an entry that is rejected or has wasSent false can be changed.',
};

/** Replaces the write at `sequence` and clears its rejection. It keeps its position in the queue. */
export function resubmitWrite(sequence: number, write: Write): ChangeThunk {
  return async dispatch =>
    validateQueuedWrite(write) ??
    dispatch(
      changeEntry(sequence, (siteKey, entry) =>
        saveEntry(siteKey, {
          ...entry,
          write: entry.rejection?.fields?.recordedBy ? omitRecordedBy(write) : write,
          wasSent: false,
          rejection: null,
        }),
      ),
    );
}

/** Deletes the write at `sequence`, and the writes on the row that it would have created. */
export function discardWrite(sequence: number): ChangeThunk {
  return changeEntry(
    sequence,
    (siteKey, entry) => (dispatch, getState) =>
      dispatch(deleteEntries(siteKey, [entry, ...selectCascadedEntries(getState(), entry)])),
  );
}

/** Returns the entries that are discarded together with `entry`. */
export function selectCascadedEntries(state: RootState, entry: QueueEntry): QueueEntry[] {
  return isCreateEntry(entry)
    ? selectQueueEntries(state).filter(other => isPrerequisite(entry, other))
    : [];
}

/** The server rejects a `recordedBy` that has left the site, and without one records the sender. */
function omitRecordedBy<AnyWrite extends Write>(write: AnyWrite): AnyWrite {
  return {...write, body: {...write.body, recordedBy: undefined}};
}

function changeEntry(
  sequence: number,
  applyChange: (siteKey: string, entry: QueueEntry) => AppThunk<Promise<void>>,
): ChangeThunk {
  return async (dispatch, getState) => {
    const {siteKey} = getState().queue;
    const entry = selectEntry(getState(), sequence);
    if (siteKey === null || !entry || !isEntryChangeable(entry)) {
      return ALREADY_SENT_ERROR;
    }
    dispatch(queueLocked());
    try {
      await dispatch(applyChange(siteKey, entry));
    } catch (cause) {
      return toStorageError(cause);
    } finally {
      dispatch(queueUnlocked());
    }
  };
}
