import {useMemo} from 'react';

import type {Visit} from '../api/generated';
import {selectVisitsById} from '../store/collections/visits';
import {useAppSelector} from '../store/hooks';
import {selectIsOffline} from '../store/slices/connectionSlice';
import type {ListStatus} from '../types/listStatus';
import {indexById} from '../utils/objects';
import {useFeed} from './useFeed';

/** Returns the unit's cached visits merged with its history from the server, latest end first. */
export function useUnitVisits(unitId: string): {visits: Visit[]; status: ListStatus} {
  const cachedVisitsById = useAppSelector(selectVisitsById);
  const isOffline = useAppSelector(selectIsOffline);
  const history = useFeed<Visit>({resource: 'visits', params: {unitId}});

  const visits = useMemo(
    () =>
      Object.values({...indexById(history.rows), ...cachedVisitsById})
        .filter(visit => visit.unitId === unitId && visit.state !== 'cancelled')
        .sort((first, second) => Date.parse(second.endAt) - Date.parse(first.endAt)),
    [cachedVisitsById, history.rows, unitId],
  );

  return {visits, status: {...history.status, hasData: history.status.hasData || isOffline}};
}
