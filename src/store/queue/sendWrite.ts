import type {ApiError} from '../../api/errors';
import type {ApiRequest} from '../../api/httpClient';
import {currentVisits} from '../collections/visits';
import type {AppThunk} from '../types';
import type {Write} from './types';

type SendThunk = AppThunk<Promise<ApiError | undefined>>;

/** Sends `write` once and caches the returned row. Resolves to the error, if any. */
export function sendWrite(write: Write, {queued}: {queued: boolean}): SendThunk {
  const {kind, subjectId, body} = write;
  switch (kind) {
    case 'createVisit':
      return sendAndCache({url: '/visits', body: {...body, queued}}, currentVisits.upsertRow);
    case 'markEntry':
      return sendAndCache(
        {url: `/visits/${subjectId}/entry`, body: {...body, queued}},
        currentVisits.upsertRow,
      );
    case 'markExit':
      return sendAndCache({url: `/visits/${subjectId}/exit`, body}, currentVisits.upsertRow);
  }
}

// Bypasses the generated mutations, whose tag invalidation would refetch a list after each write.
function sendAndCache<Row>(request: ApiRequest, cacheRow: (row: Row) => AppThunk): SendThunk {
  return async (dispatch, _getState, {httpClient}) => {
    const result = await httpClient.sendAuthenticated<Row>({method: 'POST', ...request});
    if (!result.error) {
      dispatch(cacheRow(result.data));
    }
    return result.error;
  };
}
