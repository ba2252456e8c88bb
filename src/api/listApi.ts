import {indexById} from '../utils/objects';
import {api, type addTagTypes} from './generated';

const MAX_PAGE_SIZE = 500;

export interface ListRow {
  id: string;
  updatedAt?: string;
}

export interface ListQuery {
  /** The first path segment, which is also the resource's cache tag. */
  resource: (typeof addTagTypes)[number];
  params?: object;
}

export interface Page<Row = ListRow> {
  results: Row[];
  next: string | null;
}

export type RowsById = Record<string, ListRow>;
type ApiState = {[api.reducerPath]: ReturnType<typeof api.reducer>};

/** True if `row` is older than `cachedRow`: responses and socket events can arrive out of order. */
export function isStaleRow(row: ListRow, cachedRow: ListRow | undefined): boolean {
  if (!row.updatedAt || !cachedRow?.updatedAt) {
    return false;
  }
  return Date.parse(row.updatedAt) < Date.parse(cachedRow.updatedAt);
}

export function upsertRow(rowsById: RowsById, row: ListRow): void {
  if (!isStaleRow(row, rowsById[row.id])) {
    rowsById[row.id] = row;
  }
}

function selectCachedRows(state: unknown, query: ListQuery): RowsById {
  return listApi.endpoints.getCollection.select(query)(state as ApiState).data ?? {};
}

export const listApi = api.injectEndpoints({
  endpoints: build => ({
    /** Every page of a list. */
    getCollection: build.query<RowsById, ListQuery>({
      async queryFn(query, {getState}, _options, sendRequest) {
        const rowsBeforeFetch = selectCachedRows(getState(), query);
        const rowsById: RowsById = {};
        let cursor: string | null = null;
        do {
          const params: object = {...query.params, cursor, pageSize: MAX_PAGE_SIZE};
          const {data, error} = await sendRequest({url: `/${query.resource}`, params});
          if (error) {
            return {error};
          }
          const page = data as Page;
          Object.assign(rowsById, indexById(page.results));
          cursor = page.next;
        } while (cursor !== null);

        // A row that was upserted during the fetch can be newer than the fetched pages.
        Object.values(selectCachedRows(getState(), query))
          .filter(row => row !== rowsBeforeFetch[row.id])
          .forEach(row => upsertRow(rowsById, row));
        return {data: rowsById};
      },
      providesTags: (_data, _error, {resource}) => [resource],
    }),

    /** A list that loads page by page. */
    getFeed: build.infiniteQuery<Page, ListQuery, string>({
      query: ({queryArg, pageParam}) => ({
        url: `/${queryArg.resource}`,
        params: {...queryArg.params, cursor: pageParam || undefined},
      }),
      infiniteQueryOptions: {initialPageParam: '', getNextPageParam: page => page.next},
      providesTags: (_data, _error, {resource}) => [resource],
    }),
  }),
});
