import {useGetIncidentQuery, type Incident} from '../api/generated';
import {isStaleRow} from '../api/listApi';
import {unresolvedIncidents} from '../store/collections/incidents';
import {useAppSelector} from '../store/hooks';
import {usePollingInterval} from './usePollingInterval';

interface IncidentResult {
  incident?: Incident;
  error?: {code?: string};
  refetch(): void;
}

/** Returns the newer of the fetched incident and the copy that is kept for offline use. */
export function useIncident(id: string): IncidentResult {
  const storedIncident = useAppSelector(state => unresolvedIncidents.selectRowsById(state)[id]);
  const {currentData, error, refetch} = useGetIncidentQuery(
    {id},
    {refetchOnMountOrArgChange: true, pollingInterval: usePollingInterval()},
  );
  const isFetchCurrent = currentData !== undefined && !isStaleRow(currentData, storedIncident);
  return {incident: isFetchCurrent ? currentData : storedIncident, error, refetch};
}
