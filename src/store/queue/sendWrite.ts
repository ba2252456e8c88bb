import type {ApiError} from '../../api/errors';
import type {ApiRequest} from '../../api/httpClient';
import {pendingPackages} from '../collections/packages';
import {currentVisits} from '../collections/visits';
import {selectSiteKey} from '../slices/sessionSlice';
import type {AppThunk} from '../types';
import type {UploadPhotoWrite, Write} from './types';

type SendThunk = AppThunk<Promise<ApiError | undefined>>;

/** Sends `write` once and caches the returned row. Resolves to the error, if any. */
export function sendWrite(write: Write, {queued}: {queued: boolean}): SendThunk {
  const {kind, subjectId, body} = write;
  switch (kind) {
    case 'createVisit':
      return sendRequest({url: '/visits', body: {...body, queued}}, currentVisits.upsertRow);
    case 'markEntry':
      return sendRequest(
        {url: `/visits/${subjectId}/entry`, body: {...body, queued}},
        currentVisits.upsertRow,
      );
    case 'markExit':
      return sendRequest({url: `/visits/${subjectId}/exit`, body}, currentVisits.upsertRow);
    case 'createPackage':
      return sendRequest({url: '/packages', body}, pendingPackages.upsertRow);
    case 'uploadPhoto':
      return uploadPhoto(write);
    case 'handOverPackage':
      return sendRequest(
        {url: `/packages/${subjectId}/hand-over`, body},
        pendingPackages.upsertRow,
      );
    case 'logOpenFailure':
      return sendRequest({url: `/access-points/${subjectId}/open-failures`, body});
  }
}

function uploadPhoto({subjectId, body: {fileName}}: UploadPhotoWrite): SendThunk {
  return async (dispatch, _getState, {services}) => {
    let body: ArrayBuffer;
    try {
      body = await services.photoStorage.readPhoto(fileName);
    } catch (cause) {
      // The 4xx status makes the error permanent, so the photo does not block later ones.
      return {status: 410, code: 'photo_unreadable', detail: String(cause)};
    }
    const request: ApiRequest = {
      method: 'PUT',
      url: `/packages/${subjectId}/photo`,
      headers: {'Content-Type': 'image/jpeg'},
      body,
    };
    return dispatch(sendRequest(request, pendingPackages.upsertRow));
  };
}

// Bypasses the generated mutations, whose tag invalidation would refetch a list after each write.
function sendRequest<Row>(request: ApiRequest, cacheRow?: (row: Row) => AppThunk): SendThunk {
  return async (dispatch, getState, {httpClient}) => {
    const siteKey = selectSiteKey(getState());
    const result = await httpClient.sendAuthenticated<Row>({method: 'POST', ...request});
    if (!result.error && cacheRow && selectSiteKey(getState()) === siteKey) {
      dispatch(cacheRow(result.data));
    }
    return result.error;
  };
}
