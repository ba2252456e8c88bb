import {useCallback, useEffect} from 'react';

import {listApi} from '../api/listApi';
import type {Collection} from '../store/collections/createCollection';
import {useAppDispatch} from '../store/hooks';
import type {ListStatus} from '../types/listStatus';
import {usePollingInterval} from './usePollingInterval';

const {getCollection} = listApi.endpoints;

/** Reports the status of a persisted collection, and polls it while the screen is focused. */
export function useCollectionStatus({query}: Collection): ListStatus {
  const dispatch = useAppDispatch();
  const {hasData, error} = getCollection.useQueryState(query, {
    selectFromResult: result => ({hasData: result.data !== undefined, error: result.error}),
  });
  const refetch = useCallback(
    () => dispatch(getCollection.initiate(query, {forceRefetch: true, subscribe: false})),
    [dispatch, query],
  );

  const pollingIntervalMs = usePollingInterval();
  useEffect(() => {
    if (pollingIntervalMs === 0) {
      return;
    }
    const timer = setInterval(refetch, pollingIntervalMs);
    return () => clearInterval(timer);
  }, [pollingIntervalMs, refetch]);

  return {hasData, error, refetch};
}
