import {createSelector} from '@reduxjs/toolkit';

import type {Visit} from '../../api/generated';
import {compareVisits} from '../../utils/visitSections';
import {applyVisitWrites} from '../queue/applyVisitWrites';
import {selectPendingEntries} from '../queue/selectors';
import type {RootState} from '../types';
import {createCollection} from './createCollection';
import {units} from './units';

export const currentVisits = createCollection<Visit>({resource: 'visits'});

/** The cached visits with the pending writes applied. */
export const selectVisitsById = createSelector(
  [currentVisits.selectRowsById, selectPendingEntries, units.selectRowsById],
  applyVisitWrites,
);

export const selectListedVisits = createSelector([selectVisitsById], visitsById =>
  Object.values(visitsById)
    .filter(visit => visit.state !== 'cancelled')
    .sort(compareVisits),
);

export const selectVisitsInside = createSelector([selectListedVisits], visits =>
  visits.filter(visit => visit.state === 'inside'),
);

/** Returns an earlier visit that holds the same space as `visit` and is still inside. */
export function selectPreviousOccupant(state: RootState, visit: Visit): Visit | undefined {
  return selectVisitsInside(state).find(
    other =>
      other.parkingSpaceId !== null &&
      other.parkingSpaceId === visit.parkingSpaceId &&
      Date.parse(other.startAt) < Date.parse(visit.startAt),
  );
}
