import {createSelector} from '@reduxjs/toolkit';

import {listApi, upsertRow, type ListQuery, type ListRow} from '../../api/listApi';
import type {AppThunk, RootState} from '../types';

const NO_ROWS = {};

/** Typed access to a list whose every page is cached. */
export interface Collection<Row extends ListRow = ListRow> {
  query: ListQuery;
  selectRowsById(state: RootState): Record<string, Row>;
  /** In the server's order, followed by the rows that were upserted since the last fetch. */
  selectRows(state: RootState): Row[];
  /** Caches `row` until the next fetch, also if it no longer matches `query`. */
  upsertRow(row: Row): AppThunk;
}

export function createCollection<Row extends ListRow>(query: ListQuery): Collection<Row> {
  const selectCacheEntry = listApi.endpoints.getCollection.select(query);

  function selectRowsById(state: RootState): Record<string, Row> {
    return (selectCacheEntry(state).data ?? NO_ROWS) as Record<string, Row>;
  }

  return {
    query,
    selectRowsById,
    selectRows: createSelector([selectRowsById], rowsById => Object.values(rowsById)),
    upsertRow: row => async (dispatch, getState) => {
      const updateCache = listApi.util.updateQueryData('getCollection', query, rows =>
        upsertRow(rows, row),
      );
      if (selectCacheEntry(getState()).data === undefined) {
        // There are no rows to update before the first response, which can predate `row`.
        await dispatch(listApi.util.getRunningQueryThunk('getCollection', query));
      }
      dispatch(updateCache);
    },
  };
}
