import {useMemo} from 'react';

import type {ListPackagesApiArg, Package} from '../api/generated';
import {
  pendingPackages,
  selectPackagesById,
  selectPendingPackages,
} from '../store/collections/packages';
import {units} from '../store/collections/units';
import {useAppSelector} from '../store/hooks';
import type {ListStatus} from '../types/listStatus';
import {indexById} from '../utils/objects';
import {createPackageFilter, findUnitByLabel, sortPackages} from '../utils/packageList';
import {isHistorySearch} from '../utils/search';
import {useCollectionStatus} from './useCollectionStatus';
import {useDebouncedValue} from './useDebouncedValue';
import {useFeed} from './useFeed';

interface PackageList {
  packages: Package[];
  status: ListStatus;
}

function usePackageFilter(): ReturnType<typeof createPackageFilter> {
  const unitsById = useAppSelector(units.selectRowsById);
  return useMemo(() => createPackageFilter(unitsById), [unitsById]);
}

export function usePendingPackageList(search: string): PackageList {
  const allPackages = useAppSelector(selectPendingPackages);
  const filterPackages = usePackageFilter();
  const packages = useMemo(
    () => filterPackages(allPackages, search),
    [allPackages, filterPackages, search],
  );
  return {packages, status: useCollectionStatus(pendingPackages)};
}

/** Merges the server's history with the hand-overs that are cached or queued. */
export function useDeliveredPackageList(search: string, {skip}: {skip: boolean}): PackageList {
  const cachedPackagesById = useAppSelector(selectPackagesById);
  const unitsById = useAppSelector(units.selectRowsById);
  const filterPackages = usePackageFilter();

  const debouncedSearch = useDebouncedValue(search);
  const searchesHistory =
    isHistorySearch(debouncedSearch) || findUnitByLabel(unitsById, debouncedSearch) !== undefined;
  const params: ListPackagesApiArg = {
    state: 'delivered',
    search: searchesHistory ? debouncedSearch : undefined,
  };
  const {rows, status} = useFeed<Package>({resource: 'packages', params}, {skip});
  // The server also matches former residents, whom the local filter does not know.
  const isFilteredByServer = params.search === search;

  const packages = useMemo(() => {
    const matchesById = indexById([
      ...(isFilteredByServer ? rows : filterPackages(rows, search)),
      ...filterPackages(
        Object.values(cachedPackagesById).filter(({state}) => state === 'delivered'),
        search,
      ),
    ]);
    return sortPackages(Object.values(matchesById));
  }, [cachedPackagesById, filterPackages, isFilteredByServer, rows, search]);

  return {packages, status};
}
