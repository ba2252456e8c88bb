import {useFocusEffect} from '@react-navigation/native';
import {useCallback} from 'react';

import {listApi} from '../api/listApi';
import {POLL_INTERVAL_MS} from '../constants/timing';
import type {Collection} from '../store/collections/createCollection';
import {useAppDispatch} from '../store/hooks';
import type {ListStatus} from '../types/listStatus';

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

  useFocusEffect(
    useCallback(() => {
      const timer = setInterval(refetch, POLL_INTERVAL_MS);
      return () => clearInterval(timer);
    }, [refetch]),
  );
  return {hasData, error, refetch};
}
