import {createSelector} from '@reduxjs/toolkit';

import {api, type ListPackagesApiArg, type Package} from '../../api/generated';
import {getStateChangeTime, sortPackages} from '../../utils/packageList';
import {applyPackageWrites} from '../queue/applyPackageWrites';
import {selectPendingEntries} from '../queue/selectors';
import type {AppThunk} from '../types';
import {createCollection} from './createCollection';
import {createFeed} from './createFeed';

const MAX_CARRIER_COUNT = 8;

export const pendingPackages = createCollection<Package>({
  resource: 'packages',
  params: {state: 'received'} satisfies ListPackagesApiArg,
});

const deliveredPackages = createFeed<Package>(
  {resource: 'packages', params: {state: 'delivered'} satisfies ListPackagesApiArg},
  getStateChangeTime,
);

export function cachePackage(parcel: Package): AppThunk {
  return dispatch => {
    dispatch(pendingPackages.upsertRow(parcel));
    if (parcel.state === 'delivered') {
      dispatch(deliveredPackages.upsertRow(parcel));
    }
  };
}

/** The cached packages with the pending writes applied. Includes recently delivered ones. */
export const selectPackagesById = createSelector(
  [pendingPackages.selectRowsById, selectPendingEntries],
  applyPackageWrites,
);

/** The packages that await hand-over, newest first. */
export const selectPendingPackages = createSelector([selectPackagesById], packagesById =>
  sortPackages(Object.values(packagesById).filter(({state}) => state === 'received')),
);

/** The server's recent carriers, followed by those of packages that it has not counted yet. */
export const selectRecentCarriers = createSelector(
  [api.endpoints.getRecentCarriers.select(), selectPendingPackages],
  ({data}, packages) => {
    const carriersByKey = new Map<string, string>();
    for (const carrier of [...(data?.carriers ?? []), ...packages.map(parcel => parcel.carrier)]) {
      if (carrier !== '' && !carriersByKey.has(carrier.toLowerCase())) {
        carriersByKey.set(carrier.toLowerCase(), carrier);
      }
    }
    return [...carriersByKey.values()].slice(0, MAX_CARRIER_COUNT);
  },
);
