import {useGetVisitQuery, type Visit} from '../api/generated';
import {selectVisitsById} from '../store/collections/visits';
import {useAppSelector} from '../store/hooks';

interface VisitResult {
  visit?: Visit;
  error?: {code?: string};
  refetch(): void;
}

/** Returns the cached visit with pending writes applied, or fetches one from history. */
export function useVisit(id: string): VisitResult {
  const cachedVisit = useAppSelector(state => selectVisitsById(state)[id]);
  const {currentData, error, refetch} = useGetVisitQuery(
    {id},
    {skip: cachedVisit !== undefined, refetchOnMountOrArgChange: true},
  );
  return {visit: cachedVisit ?? currentData, error, refetch};
}
