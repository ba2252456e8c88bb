import {useMemo} from 'react';

import {parkingSpaces} from '../store/collections/parkingSpaces';
import {currentVisits, selectListedVisits} from '../store/collections/visits';
import {useAppSelector} from '../store/hooks';
import type {ListStatus} from '../types/listStatus';
import {combineListStatuses} from '../utils/listStatus';
import {floorToMinute} from '../utils/siteTime';
import {listSpaceOccupancies, type SpaceOccupancy} from '../utils/spaceOccupancy';
import {useClock, useSiteToday} from './useClock';
import {useCollectionStatus} from './useCollectionStatus';

/** Returns every space with its current state, or none until spaces and visits are loaded. */
export function useSpaceOccupancies(): {occupancies: SpaceOccupancy[]; status: ListStatus} {
  const spaces = useAppSelector(parkingSpaces.selectRows);
  const visits = useAppSelector(selectListedVisits);
  const status = combineListStatuses([
    useCollectionStatus(parkingSpaces),
    useCollectionStatus(currentVisits),
  ]);
  const nowMs = useClock(floorToMinute);
  const today = useSiteToday();
  // Without the visits, every space would appear free.
  const occupancies = useMemo(
    () => (status.hasData ? listSpaceOccupancies(spaces, visits, nowMs, today) : []),
    [status.hasData, spaces, visits, nowMs, today],
  );
  return {occupancies, status};
}
