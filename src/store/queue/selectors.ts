import {createSelector} from '@reduxjs/toolkit';

import {selectQueueEntries} from '../slices/queueSlice';
import type {RootState} from '../types';

export const selectRejectedEntries = createSelector([selectQueueEntries], entries =>
  entries.filter(entry => entry.rejection !== null),
);

/** The entries that will be replayed: neither rejected nor behind a rejected write on their row. */
export const selectPendingEntries = createSelector(
  [selectQueueEntries, selectRejectedEntries],
  (entries, rejectedEntries) =>
    entries.filter(
      ({sequence, write}) =>
        !rejectedEntries.some(
          rejected => rejected.write.subjectId === write.subjectId && rejected.sequence <= sequence,
        ),
    ),
);

export function selectHasQueuedWrite(state: RootState, subjectId: string): boolean {
  return selectQueueEntries(state).some(entry => entry.write.subjectId === subjectId);
}
