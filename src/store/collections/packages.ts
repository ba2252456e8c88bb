import {createSelector} from '@reduxjs/toolkit';

import type {ListPackagesApiArg, Package} from '../../api/generated';
import {sortPackages} from '../../utils/packageList';
import {applyPackageWrites} from '../queue/applyPackageWrites';
import {selectPendingEntries} from '../queue/selectors';
import {createCollection} from './createCollection';

export const pendingPackages = createCollection<Package>({
  resource: 'packages',
  params: {state: 'received'} satisfies ListPackagesApiArg,
});

/** The cached packages with the pending writes applied. Includes recently delivered ones. */
export const selectPackagesById = createSelector(
  [pendingPackages.selectRowsById, selectPendingEntries],
  applyPackageWrites,
);

/** The packages that await hand-over, newest first. */
export const selectPendingPackages = createSelector([selectPackagesById], packagesById =>
  sortPackages(Object.values(packagesById).filter(({state}) => state === 'received')),
);
