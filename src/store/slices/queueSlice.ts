import {createSlice, type PayloadAction} from '@reduxjs/toolkit';

import type {QueueEntry} from '../queue/types';

interface QueueState {
  /** The site whose stored queue `entries` mirrors, or null until it is loaded. */
  siteKey: string | null;
  /** In ascending `sequence`. */
  entries: QueueEntry[];
  lastSequence: number;
}

const initialState: QueueState = {siteKey: null, entries: [], lastSequence: 0};

export const queueSlice = createSlice({
  name: 'queue',
  initialState,
  reducers: {
    queueLoaded(_state, {payload}: PayloadAction<{siteKey: string; entries: QueueEntry[]}>) {
      return {...payload, lastSequence: payload.entries.at(-1)?.sequence ?? 0};
    },
    queueUnloaded: () => initialState,
    sequenceReserved(state) {
      state.lastSequence += 1;
    },
    entrySaved({entries}, {payload: entry}: PayloadAction<QueueEntry>) {
      const index = entries.findIndex(({sequence}) => sequence === entry.sequence);
      entries[index === -1 ? entries.length : index] = entry;
    },
    entryDeleted(state, action: PayloadAction<QueueEntry>) {
      state.entries = state.entries.filter(({sequence}) => sequence !== action.payload.sequence);
    },
  },
  selectors: {selectQueueEntries: state => state.entries},
});

export const {queueLoaded, queueUnloaded, sequenceReserved, entrySaved, entryDeleted} =
  queueSlice.actions;
export const {selectQueueEntries} = queueSlice.selectors;
