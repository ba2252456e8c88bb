import {selectSiteKey} from '../slices/sessionSlice';
import {entryDeleted, entrySaved, queueLoaded, sequenceReserved} from '../slices/queueSlice';
import {listStorageKeys, storage} from '../storage';
import type {AppThunk} from '../types';
import {QUEUE_FORMAT_VERSION, type QueueEntry, type Write} from './types';

// Each entry has its own key, so saving one costs the same at any queue length.
function getKeyPrefix(siteKey: string): string {
  return `queue:${siteKey}:`;
}

export function loadQueue(siteKey: string): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const valuesByKey = await storage.getMany(await listStorageKeys(getKeyPrefix(siteKey)));
    const entries = Object.values(valuesByKey)
      .filter(value => value !== null)
      .map((value): QueueEntry => JSON.parse(value))
      .sort((first, second) => first.sequence - second.sequence);
    if (selectSiteKey(getState()) === siteKey) {
      dispatch(queueLoaded({siteKey, entries}));
    }
  };
}

export function enqueueWrite(write: Write, wasSent: boolean): AppThunk<Promise<void>> {
  return (dispatch, getState) => {
    dispatch(sequenceReserved());
    const sequence = getState().queue.lastSequence;
    return dispatch(
      saveEntry({version: QUEUE_FORMAT_VERSION, sequence, write, wasSent, rejection: null}),
    );
  };
}

export function saveEntry(entry: QueueEntry): AppThunk<Promise<void>> {
  return persistChange(entrySaved(entry), key => storage.setItem(key, JSON.stringify(entry)));
}

export function deleteEntry(entry: QueueEntry): AppThunk<Promise<void>> {
  return persistChange(entryDeleted(entry), key => storage.removeItem(key));
}

/** Dispatches `change` only after storage holds it, so the UI never shows an unsaved entry. */
function persistChange(
  change: ReturnType<typeof entrySaved | typeof entryDeleted>,
  updateStorage: (key: string) => Promise<void>,
): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const {siteKey} = getState().queue;
    if (siteKey === null) {
      throw new Error(`Cannot apply ${change.type}: no queue is loaded.`);
    }
    await updateStorage(getKeyPrefix(siteKey) + change.payload.sequence);
    if (getState().queue.siteKey === siteKey) {
      dispatch(change);
    }
  };
}
