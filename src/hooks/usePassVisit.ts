import {skipToken} from '@reduxjs/toolkit/query';

import {useListVisitsQuery, type Visit} from '../api/generated';
import {selectVisitsById} from '../store/collections/visits';
import {useAppSelector} from '../store/hooks';
import type {ListStatus} from '../types/listStatus';

/** Finds the visit of `passCode` in the cache, which works offline, or else in history. */
export function usePassVisit(passCode: string | null): {visit?: Visit; status: ListStatus} {
  const cachedVisit = useAppSelector(state =>
    Object.values(selectVisitsById(state)).find(visit => visit.passCode === passCode),
  );
  const {currentData, error, refetch} = useListVisitsQuery(
    passCode === null || cachedVisit ? skipToken : {passCode},
    {refetchOnMountOrArgChange: true},
  );
  return {
    visit: cachedVisit ?? currentData?.results[0],
    status: {hasData: currentData !== undefined, error, refetch},
  };
}
