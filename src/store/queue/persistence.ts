import {entriesDeleted, entrySaved, queueLoaded} from '../slices/queueSlice';
import {selectSiteKey} from '../slices/sessionSlice';
import {listStorageKeys, storage} from '../storage';
import type {AppThunk} from '../types';
import type {QueueEntry} from './types';

// Each entry has its own key, so saving one costs the same at any queue length.
function getKeyPrefix(siteKey: string): string {
  return `queue:${siteKey}:`;
}

/** Reads the stored queue of `siteKey` into the store, unless it is already there. */
export function loadQueue(siteKey: string): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    if (getState().queue.siteKey === siteKey) {
      return;
    }
    const valuesByKey = await storage.getMany(await listStorageKeys(getKeyPrefix(siteKey)));
    const entries = Object.values(valuesByKey)
      .filter(value => value !== null)
      .map((value): QueueEntry => JSON.parse(value))
      .sort((first, second) => first.sequence - second.sequence);
    // A concurrent call may have finished first, and entries may have changed since.
    if (selectSiteKey(getState()) === siteKey && getState().queue.siteKey !== siteKey) {
      dispatch(queueLoaded({siteKey, entries}));
    }
  };
}

/** Updates the store only after storage, so the UI never shows an entry that a restart loses. */
export function saveEntry(siteKey: string, entry: QueueEntry): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    await storage.setItem(getKeyPrefix(siteKey) + entry.sequence, JSON.stringify(entry));
    if (getState().queue.siteKey === siteKey) {
      dispatch(entrySaved(entry));
    }
  };
}

/** Deletes `entries` in one storage call, and then their photo files. */
export function deleteEntries(siteKey: string, entries: QueueEntry[]): AppThunk<Promise<void>> {
  return async (dispatch, getState, {services}) => {
    const sequences = entries.map(entry => entry.sequence);
    await storage.removeMany(sequences.map(sequence => getKeyPrefix(siteKey) + sequence));
    if (getState().queue.siteKey === siteKey) {
      dispatch(entriesDeleted(sequences));
    }
    for (const {write} of entries) {
      if (write.kind === 'uploadPhoto') {
        await services.photoStorage.deletePhoto(write.body.fileName);
      }
    }
  };
}
