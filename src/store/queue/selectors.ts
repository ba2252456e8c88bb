import {createSelector} from '@reduxjs/toolkit';

import {selectQueueEntries} from '../slices/queueSlice';
import type {RootState} from '../types';
import {isPrerequisite} from './rules';
import type {QueueEntry} from './types';

export const selectRejectedEntries = createSelector([selectQueueEntries], entries =>
  entries.filter(entry => entry.rejection !== null),
);

/** The entries that will be replayed: neither rejected nor dependent on a rejected write. */
export const selectPendingEntries = createSelector(
  [selectQueueEntries, selectRejectedEntries],
  (entries, rejectedEntries) =>
    entries.filter(
      entry =>
        entry.rejection === null &&
        !rejectedEntries.some(rejected => isPrerequisite(rejected, entry)),
    ),
);

export function selectEntry(state: RootState, sequence: number): QueueEntry | undefined {
  return selectQueueEntries(state).find(entry => entry.sequence === sequence);
}

export function selectHasQueuedWrite(state: RootState, subjectId: string): boolean {
  return selectQueueEntries(state).some(entry => entry.write.subjectId === subjectId);
}

/** The PhotoStorage file name of each queued photo, by package id. */
export const selectQueuedPhotoNames = createSelector([selectPendingEntries], entries => {
  const fileNamesByPackageId: Record<string, string> = {};
  for (const {write} of entries) {
    if (write.kind === 'uploadPhoto') {
      fileNamesByPackageId[write.subjectId] = write.body.fileName;
    }
  }
  return fileNamesByPackageId;
});
