import {v4 as generateUuid} from 'uuid';

import type {EntryRequest, NewVisitRequest, Visit} from '../../api/generated';
import type {Movement} from '../../utils/visitState';
import {currentVisits, selectVisitsById} from '../collections/visits';
import type {AppThunk} from '../types';
import {submitWrite, type SubmitResult} from './submitWrite';
import {getWriteOrigin} from './writeOrigin';

export function submitNewVisit(
  request: NewVisitRequest & {id: string},
): AppThunk<Promise<SubmitResult>> {
  return dispatch =>
    dispatch(
      submitWrite({
        kind: 'createVisit',
        subjectId: request.id,
        subjectName: request.visitorName,
        body: {...dispatch(getWriteOrigin()), ...request},
      }),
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
