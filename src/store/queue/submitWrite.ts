import {isPermanentError, type ApiError, type ApiResult} from '../../api/errors';
import {selectIsOffline} from '../slices/connectionSlice';
import type {AppThunk, RootState} from '../types';
import {enqueueWrite} from './persistence';
import {selectHasQueuedWrite, selectPendingEntries} from './selectors';
import {sendWrite} from './sendWrite';
import type {Write} from './types';

export type SubmitResult = ApiResult<'sent' | 'queued'>;

const UNCONFIRMED_PARKING_ERROR: ApiError = {
  status: null,
  code: 'parking_conflict',
  detail: 'A visit with needsParking is enqueued only with acceptedParkingIssue.',
  parkingIssue: 'unconfirmed',
};

/** Sends `write` now if possible, and otherwise stores it durably for replay. */
export function submitWrite(write: Write): AppThunk<Promise<SubmitResult>> {
  return async (dispatch, getState) => {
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
    if (needsParkingAssignment(write)) {
      return {error: UNCONFIRMED_PARKING_ERROR};
    }
    try {
      await dispatch(enqueueWrite(write, isSentDirectly));
      return {data: 'queued'};
    } catch (cause) {
      return {error: {status: null, code: 'storage_failed', detail: String(cause)}};
    }
  };
}

function canSendDirectly(state: RootState, write: Write): boolean {
  return (
    !selectIsOffline(state) &&
    selectPendingEntries(state).length === 0 &&
    !selectHasQueuedWrite(state, write.subjectId)
  );
}

function needsParkingAssignment(write: Write): boolean {
  return (
    write.kind === 'createVisit' &&
    write.body.needsParking === true &&
    write.body.acceptedParkingIssue === undefined
  );
}
