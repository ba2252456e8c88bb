import {v4 as generateUuid} from 'uuid';

import type {EntryRequest, NewVisitRequest, Visit} from '../../api/generated';
import type {Movement} from '../../utils/visitState';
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
  visit: Pick<Visit, 'id' | 'visitorName'>,
  movement: Movement,
  override?: Pick<EntryRequest, 'denyListOverrideNote'>,
): AppThunk<Promise<SubmitResult>> {
  return dispatch =>
    dispatch(
      submitWrite({
        kind: movement === 'entry' ? 'markEntry' : 'markExit',
        subjectId: visit.id,
        subjectName: visit.visitorName,
        body: {...dispatch(getWriteOrigin()), ...override, eventId: generateUuid()},
      }),
    );
}
