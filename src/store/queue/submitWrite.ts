import {isPermanentError, toStorageError, type ApiError, type ApiResult} from '../../api/errors';
import {selectIsOffline} from '../slices/connectionSlice';
import {sequenceReserved} from '../slices/queueSlice';
import {selectSiteKey} from '../slices/sessionSlice';
import type {AppThunk, RootState} from '../types';
import {loadQueue, saveEntry} from './persistence';
import {isPhotoEntry} from './rules';
import {selectCreateEntry, selectPendingEntries} from './selectors';
import {sendWrite} from './sendWrite';
import {QUEUE_FORMAT_VERSION, type Write} from './types';

export type SubmitResult = ApiResult<'sent' | 'queued'> & {
  /** True if the server may hold the write despite `error`. */
  mayBeStored?: boolean;
};

const UNCONFIRMED_PARKING_ERROR: ApiError = {
  status: null,
  code: 'parking_conflict',
  detail: 'A visit with needsParking is enqueued only with acceptedParkingIssue.',
  parkingIssue: 'unconfirmed',
};

/**
 * Sends `write` now if possible, and otherwise stores it durably for replay. Pass `wasSent` if the
 * server may hold an earlier attempt.
 */
export function submitWrite(write: Write, {wasSent = false} = {}): AppThunk<Promise<SubmitResult>> {
  return async (dispatch, getState) => {
    // Read before the request, during which the user can sign in to another site.
    const {data: siteKey, error: loadError} = await dispatch(getQueueSiteKey());
    if (loadError) {
      return {error: loadError};
    }
    const isSentDirectly = canSendDirectly(getState(), write);
    if (isSentDirectly) {
      const error = await dispatch(sendWrite(write, {queued: false}));
      if (!error) {
        return {data: 'sent'};
      }
      if (isPermanentError(error)) {
        return {error};
      }
    }
    const mayBeStored = wasSent || isSentDirectly;
    const error =
      validateQueuedWrite(write) ?? (await dispatch(enqueueWrite(siteKey, write, mayBeStored)));
    return error ? {error, mayBeStored} : {data: 'queued'};
  };
}

/** Returns the error for a write that the queue must not hold. */
export function validateQueuedWrite(write: Write): ApiError | undefined {
  const needsParkingAssignment =
    write.kind === 'createVisit' &&
    write.body.needsParking === true &&
    write.body.acceptedParkingIssue === undefined;
  return needsParkingAssignment ? UNCONFIRMED_PARKING_ERROR : undefined;
}

/** Waits for the stored queue, which a new write must neither overtake nor overwrite. */
function getQueueSiteKey(): AppThunk<Promise<ApiResult<string>>> {
  return async (dispatch, getState) => {
    // A 401 can end the session between two writes of one action. The queue stays loaded.
    const siteKey = selectSiteKey(getState()) ?? getState().queue.siteKey;
    if (siteKey === null) {
      return {error: toStorageError('No queue is loaded.')};
    }
    return dispatch(loadQueue(siteKey)).then(
      () => ({data: siteKey}),
      cause => ({error: toStorageError(cause)}),
    );
  };
}

function enqueueWrite(
  siteKey: string,
  write: Write,
  wasSent: boolean,
): AppThunk<Promise<ApiError | void>> {
  return (dispatch, getState) => {
    dispatch(sequenceReserved());
    const sequence = getState().queue.lastSequence;
    return dispatch(
      saveEntry(siteKey, {
        version: QUEUE_FORMAT_VERSION,
        sequence,
        write,
        wasSent,
        rejection: null,
      }),
    ).catch(toStorageError);
  };
}

function canSendDirectly(state: RootState, write: Write): boolean {
  return (
    // An upload is slow, so the form does not wait for it.
    write.kind !== 'uploadPhoto' &&
    !selectIsOffline(state) &&
    selectPendingEntries(state).every(isPhotoEntry) &&
    !selectCreateEntry(state, write.subjectId)
  );
}
