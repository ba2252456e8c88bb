import {shallowEqual} from 'react-redux';
import {v4 as generateUuid} from 'uuid';

import type {EntryRequest, NewVisitRequest, Visit} from '../../api/generated';
import type {VisitFormValues} from '../../utils/visitForm';
import type {Movement} from '../../utils/visitState';
import {currentVisits, selectVisitsById} from '../collections/visits';
import type {AppThunk} from '../types';
import {submitWrite, type SubmitResult} from './submitWrite';
import {getWriteOrigin} from './writeOrigin';

/** `unconfirmedAttempts` holds the earlier values that the server may have stored for this id. */
export function submitNewVisit(
  request: NewVisitRequest & {id: string},
  unconfirmedAttempts: VisitFormValues[] = [],
): AppThunk<Promise<SubmitResult>> {
  const isCorrection = unconfirmedAttempts.some(
    values => !shallowEqual(request, {...request, ...values}),
  );
  return dispatch =>
    dispatch(
      submitWrite(
        {
          kind: 'createVisit',
          subjectId: request.id,
          subjectName: request.visitorName,
          body: {...dispatch(getWriteOrigin()), ...request},
          isCorrection,
        },
        {wasSent: unconfirmedAttempts.length > 0},
      ),
    );
}

export function submitMovement(
  visit: Visit | Pick<Visit, 'id' | 'visitorName'>,
  movement: Movement,
  override?: Pick<EntryRequest, 'denyListOverrideNote'>,
): AppThunk<Promise<SubmitResult>> {
  return (dispatch, getState) => {
    // A queued movement is applied only to a cached visit, and one from history is not cached.
    if ('state' in visit && !(visit.id in selectVisitsById(getState()))) {
      dispatch(currentVisits.upsertRow(visit));
    }
    return dispatch(
      submitWrite({
        kind: movement === 'entry' ? 'markEntry' : 'markExit',
        subjectId: visit.id,
        subjectName: visit.visitorName,
        body: {...dispatch(getWriteOrigin()), ...override, eventId: generateUuid()},
      }),
    );
  };
}
