import {
  createSlice,
  freeze,
  original,
  prepareAutoBatched,
  type PayloadAction,
} from '@reduxjs/toolkit';

import type {ApiError} from '../../api/errors';
import type {QueueEntry} from '../queue/types';

interface QueueState {
  /** The site whose stored queue `entries` mirrors. It stays loaded after sign-out. */
  siteKey: string | null;
  /** In ascending `sequence`. */
  entries: QueueEntry[];
  /** Never decreases, so a write that is still being stored keeps its key. */
  lastSequence: number;
  /** The number of edits and discards that are being stored. Replay waits for them. */
  lockCount: number;
  /** The latest temporary error of each entry, by `sequence`. */
  retryErrors: Record<number, ApiError>;
}

const initialState: QueueState = {
  siteKey: null,
  entries: [],
  lastSequence: 0,
  lockCount: 0,
  retryErrors: {},
};

/** Bypasses Immer, which would proxy each entry that is read and visit each one in the result. */
function updateEntries(state: QueueState, update: (entries: QueueEntry[]) => QueueEntry[]): void {
  state.entries = freeze(update(original(state.entries) ?? state.entries));
}

function upsertEntry(entries: QueueEntry[], entry: QueueEntry): QueueEntry[] {
  if (entries.includes(entry)) {
    return entries;
  }
  const earlierEntries = entries.filter(({sequence}) => sequence < entry.sequence);
  const laterEntries = entries.filter(({sequence}) => sequence > entry.sequence);
  return earlierEntries.concat(entry, laterEntries);
}

export const queueSlice = createSlice({
  name: 'queue',
  initialState,
  reducers: {
    queueLoaded(state, {payload}: PayloadAction<{siteKey: string; entries: QueueEntry[]}>) {
      state.siteKey = payload.siteKey;
      state.entries = payload.entries;
      state.lastSequence = Math.max(state.lastSequence, payload.entries.at(-1)?.sequence ?? 0);
    },
    queueUnloaded(state) {
      state.siteKey = null;
      state.entries = [];
      state.retryErrors = {};
    },
    sequenceReserved(state) {
      state.lastSequence += 1;
    },
    // A replay dispatches these three times per write. Batching recomputes the lists once.
    entrySaved: {
      prepare: prepareAutoBatched<QueueEntry>(),
      reducer(state, {payload: entry}: PayloadAction<QueueEntry>) {
        updateEntries(state, entries => upsertEntry(entries, entry));
      },
    },
    entriesDeleted: {
      prepare: prepareAutoBatched<number[]>(),
      reducer(state, {payload: sequences}: PayloadAction<number[]>) {
        updateEntries(state, entries =>
          entries.filter(({sequence}) => !sequences.includes(sequence)),
        );
        sequences.forEach(sequence => delete state.retryErrors[sequence]);
      },
    },
    attemptFailed(state, {payload}: PayloadAction<{sequence: number; error: ApiError}>) {
      state.retryErrors[payload.sequence] = payload.error;
    },
    queueLocked(state) {
      state.lockCount += 1;
    },
    queueUnlocked(state) {
      state.lockCount -= 1;
    },
  },
  selectors: {
    selectQueueEntries: state => state.entries,
    selectRetryError: (state, sequence: number) => state.retryErrors[sequence],
  },
});

export const {
  queueLoaded,
  queueUnloaded,
  sequenceReserved,
  entrySaved,
  entriesDeleted,
  attemptFailed,
  queueLocked,
  queueUnlocked,
} = queueSlice.actions;
export const {selectQueueEntries, selectRetryError} = queueSlice.selectors;
