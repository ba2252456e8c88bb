import type {RecurringAuthorization, Visit} from '../../api/generated';
import {isAuthorizedAt} from '../../utils/authorizations';
import {isSameVisitor} from '../../utils/visitors';
import {selectTimezone} from '../slices/sessionSlice';
import type {RootState} from '../types';
import {createCollection} from './createCollection';

export const authorizations = createCollection<RecurringAuthorization>({
  resource: 'recurring-authorizations',
});

export type PlannedVisit = Pick<Visit, 'visitorName' | 'unitId' | 'startAt'>;

export function selectIsPreApproved(state: RootState, visit: PlannedVisit): boolean {
  return authorizations
    .selectRows(state)
    .some(
      authorization =>
        isSameVisitor(authorization, visit) &&
        isAuthorizedAt(authorization, visit.startAt, selectTimezone(state)),
    );
}
