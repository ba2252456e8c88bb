import {useGetPackageQuery, type Package} from '../api/generated';
import {selectPackagesById} from '../store/collections/packages';
import {useAppSelector} from '../store/hooks';
import {selectHasQueuedWrite} from '../store/queue/selectors';

interface PackageResult {
  parcel?: Package;
  error?: {code?: string};
  refetch(): void;
}

/** Returns the cached package with pending writes applied, or fetches a delivered one. */
export function usePackage(id: string): PackageResult {
  const cachedPackage = useAppSelector(state => selectPackagesById(state)[id]);
  const hasQueuedWrite = useAppSelector(state => selectHasQueuedWrite(state, id));
  // The next refetch of the pending packages evicts a delivered one from the cache.
  const staysCached =
    cachedPackage !== undefined && (cachedPackage.state === 'received' || hasQueuedWrite);
  const {currentData, error, refetch} = useGetPackageQuery({id}, {skip: staysCached});
  return {parcel: cachedPackage ?? currentData, error, refetch};
}
