import {api, type GetRecentCarriersApiResponse} from '../../api/generated';
import {cachePackage, pendingPackages} from '../collections/packages';
import {persistCollection} from '../collections/persistence';
import {loadCachedValue, storage} from '../storage';
import type {SiteContext} from '../types';

export function startPackagesListener(context: SiteContext): void {
  const {dispatch, socket} = context;
  persistCollection(pendingPackages, context);
  persistRecentCarriers(context);
  socket.on('package_updated', parcel => dispatch(cachePackage(parcel)));
}

async function persistRecentCarriers({
  dispatch,
  signal,
  siteKey,
  startListening,
}: SiteContext): Promise<void> {
  const key = `carriers:${siteKey}`;
  const {getRecentCarriers} = api.endpoints;

  const value = await loadCachedValue<GetRecentCarriersApiResponse>(key);
  if (signal.aborted) {
    return;
  }
  if (value !== null) {
    dispatch(
      api.util.upsertQueryEntries([{endpointName: 'getRecentCarriers', arg: undefined, value}]),
    );
  }
  startListening({
    matcher: getRecentCarriers.matchFulfilled,
    effect: ({payload}) => storage.setItem(key, JSON.stringify(payload)),
  });
  const subscription = dispatch(getRecentCarriers.initiate(undefined, {forceRefetch: true}));
  signal.addEventListener('abort', () => {
    subscription.unsubscribe();
    storage.removeItem(key);
  });
}
