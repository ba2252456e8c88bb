import {useMemo} from 'react';

import {listApi, type ListQuery, type ListRow} from '../api/listApi';
import type {ListStatus} from '../types/listStatus';
import {indexById} from '../utils/objects';
import {usePollingInterval} from './usePollingInterval';

/** Loads a list page by page, and polls it while the screen is focused. */
export function useFeed<Row extends ListRow>(
  query: ListQuery,
  {skip = false}: {skip?: boolean} = {},
): {rows: Row[]; status: ListStatus} {
  const pollingInterval = usePollingInterval();
  const {currentData, error, refetch, hasNextPage, fetchNextPage} = listApi.useGetFeedInfiniteQuery(
    query,
    {skip, pollingInterval, refetchOnMountOrArgChange: true},
  );

  const rows = useMemo(() => {
    // A row that moved between two requests can appear on two pages.
    const rowsById = indexById(currentData?.pages.flatMap(page => page.results) ?? []);
    return Object.values(rowsById) as Row[];
  }, [currentData]);

  return {
    rows,
    status: {
      hasData: currentData !== undefined,
      error,
      refetch,
      loadMore: hasNextPage ? fetchNextPage : undefined,
    },
  };
}
