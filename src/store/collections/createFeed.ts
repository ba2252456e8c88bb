import {current} from '@reduxjs/toolkit';

import {isStaleRow, listApi, type ListQuery, type ListRow, type Page} from '../../api/listApi';
import type {AppThunk, RootState} from '../types';

/** Typed access to a list that `useFeed` loads page by page, newest row first. */
export interface Feed<Row extends ListRow> {
  query: ListQuery;
  selectRow(state: RootState, id: string): Row | undefined;
  /** Replaces the loaded row with the same id, or inserts `row` in timestamp order. */
  upsertRow(row: Row): AppThunk<Promise<void>>;
}

export function createFeed<Row extends ListRow>(
  query: ListQuery,
  getTimestamp: (row: Row) => string,
): Feed<Row> {
  const selectCacheEntry = listApi.endpoints.getFeed.select(query);

  function upsertIntoPages(pages: Page<Row>[], row: Row): void {
    for (const {results} of pages) {
      const index = results.findIndex(({id}) => id === row.id);
      if (index !== -1) {
        if (!isStaleRow(row, results[index])) {
          results[index] = row;
        }
        return;
      }
    }
    insertIntoPages(pages, row);
  }

  /** Inserts nothing if `row` belongs to a page that is not loaded. */
  function insertIntoPages(pages: Page<Row>[], row: Row): void {
    const timestampMs = Date.parse(getTimestamp(row));
    for (const {results, next} of pages) {
      const index = results.findIndex(other => Date.parse(getTimestamp(other)) <= timestampMs);
      if (index !== -1) {
        results.splice(index, 0, row);
        return;
      }
      if (next === null) {
        results.push(row);
      }
    }
  }

  return {
    query,
    selectRow(state, id) {
      const pages = (selectCacheEntry(state).data?.pages ?? []) as Page<Row>[];
      return pages.flatMap(page => page.results).find(row => row.id === id);
    },
    upsertRow: row => async dispatch => {
      const updateCache = listApi.util.updateQueryData('getFeed', query, draft => {
        // Splicing `draft` would clone every row that shifts, and so re-render it.
        const {pages, pageParams} = current(draft);
        const updatedPages = pages.map(page => ({...page, results: [...page.results]}));
        upsertIntoPages(updatedPages as Page<Row>[], row);
        return {pages: updatedPages, pageParams};
      });
      dispatch(updateCache);
      // The response of a request in flight replaces the pages, and can predate `row`.
      const runningRequest = dispatch(listApi.util.getRunningQueryThunk('getFeed', query));
      if (runningRequest) {
        await runningRequest;
        dispatch(updateCache);
      }
    },
  };
}
