import {listApi, type RowsById} from '../../api/listApi';
import {listStorageKeys, loadCachedValue, storage} from '../storage';
import type {SiteContext} from '../types';
import type {Collection} from './createCollection';

const KEY_PREFIX = 'collection:';
/** Increment when a cached row's shape changes. The next fetch replaces the older copy. */
const CACHE_VERSION = 1;
const SAVE_DEBOUNCE_MS = 100;

export async function deleteStoredCollections(): Promise<void> {
  await storage.removeMany(await listStorageKeys(KEY_PREFIX));
}

/** Keeps `collection` available offline: restores it, refetches it and stores each change. */
export async function persistCollection(
  {query, selectRowsById}: Collection,
  {dispatch, getState, signal, siteKey, startListening}: SiteContext,
): Promise<void> {
  const key = `${KEY_PREFIX}${CACHE_VERSION}:${siteKey}:${query.resource}`;
  const {getCollection} = listApi.endpoints;

  startListening({
    predicate: (_action, state, previousState) =>
      selectRowsById(state) !== selectRowsById(previousState),
    async effect(_action, listener) {
      listener.cancelActiveListeners();
      await listener.delay(SAVE_DEBOUNCE_MS);
      await storage.setItem(key, JSON.stringify(selectRowsById(getState())));
    },
  });

  const value = await loadCachedValue<RowsById>(key);
  if (signal.aborted) {
    return;
  }
  if (value !== null) {
    dispatch(listApi.util.upsertQueryEntries([{endpointName: 'getCollection', arg: query, value}]));
  }
  const subscription = dispatch(getCollection.initiate(query, {forceRefetch: true}));
  signal.addEventListener('abort', () => subscription.unsubscribe());
}
