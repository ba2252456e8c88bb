import {createSelector} from '@reduxjs/toolkit';

import {selectIsOffline} from '../slices/connectionSlice';
import {selectQueueEntries, selectRetryError} from '../slices/queueSlice';
import type {RootState} from '../types';
import {isCreateEntry, isPhotoEntry, isPrerequisite} from './rules';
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

/** Returns the entry that creates the row `subjectId`, if the server has yet to confirm it. */
export function selectCreateEntry(state: RootState, subjectId: string): QueueEntry | undefined {
  return selectQueueEntries(state).find(
    entry => entry.write.subjectId === subjectId && isCreateEntry(entry),
  );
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

export type QueueStatus = 'needsReview' | 'offline' | 'waiting' | 'sending' | 'idle';

export function selectQueueStatus(state: RootState): QueueStatus {
  const entries = selectQueueEntries(state);
  if (selectRejectedEntries(state).length > 0) {
    return 'needsReview';
  }
  if (selectIsOffline(state)) {
    return entries.length > 0 ? 'waiting' : 'offline';
  }
  // Every photo passes through the queue, so an upload counts only after it has failed.
  const hasBacklog = entries.some(
    entry => !isPhotoEntry(entry) || selectRetryError(state, entry.sequence),
  );
  return hasBacklog ? 'sending' : 'idle';
}

type WaitReason = 'blocked' | 'unconfirmed' | 'offline' | 'retrying' | 'sending' | 'queued';

export function selectWaitReason(state: RootState, entry: QueueEntry): WaitReason {
  if (selectRejectedEntries(state).some(rejected => isPrerequisite(rejected, entry))) {
    return 'blocked';
  }
  if (selectIsOffline(state)) {
    return entry.wasSent ? 'unconfirmed' : 'offline';
  }
  if (selectRetryError(state, entry.sequence)) {
    return 'retrying';
  }
  return entry.wasSent ? 'sending' : 'queued';
}
