import {useMemo} from 'react';

import type {ListVisitsApiArg, Visit} from '../api/generated';
import {currentVisits, selectListedVisits, selectVisitsById} from '../store/collections/visits';
import {useAppSelector} from '../store/hooks';
import {selectIsOffline} from '../store/slices/connectionSlice';
import type {ListStatus} from '../types/listStatus';
import {isHistorySearch} from '../utils/search';
import {floorToMinute} from '../utils/siteTime';
import {searchVisitors} from '../utils/visitors';
import {getVisitSection, type VisitSection} from '../utils/visitSections';
import {useClock, useSiteToday} from './useClock';
import {useCollectionStatus} from './useCollectionStatus';
import {useDebouncedValue} from './useDebouncedValue';
import {useFeed} from './useFeed';

interface VisitList {
  visitsBySection: Record<VisitSection, Visit[]>;
  status: ListStatus;
}

/** Returns the cached visits that match `search`, followed by the server's matches in history. */
export function useVisitList(search: string): VisitList {
  const cachedVisits = useAppSelector(selectListedVisits);
  const cachedVisitsById = useAppSelector(selectVisitsById);
  const cacheStatus = useCollectionStatus(currentVisits);
  const isOffline = useAppSelector(selectIsOffline);
  const nowMs = useClock(floorToMinute);
  const today = useSiteToday();

  const debouncedSearch = useDebouncedValue(search);
  const includesHistory = isHistorySearch(search);
  const fetchesHistory = includesHistory && isHistorySearch(debouncedSearch) && !isOffline;
  const params: ListVisitsApiArg = {search: debouncedSearch};
  const history = useFeed<Visit>({resource: 'visits', params}, {skip: !fetchesHistory});

  const visitsBySection = useMemo(() => {
    const sections: VisitList['visitsBySection'] = {
      inside: [],
      today: [],
      upcoming: [],
      earlier: [],
    };
    const uncachedVisits = history.rows.filter(visit => !(visit.id in cachedVisitsById));
    for (const visit of searchVisitors([...cachedVisits, ...uncachedVisits], search)) {
      sections[getVisitSection(visit, nowMs, today)].push(visit);
    }
    return includesHistory ? sections : {...sections, earlier: []};
  }, [cachedVisits, cachedVisitsById, history.rows, includesHistory, search, nowMs, today]);

  return {visitsBySection, status: fetchesHistory ? history.status : cacheStatus};
}
