import type {ApiError} from '../../api/errors';
import type {ApiRequest} from '../../api/httpClient';
import {MINUTE_MS} from '../../constants/timing';
import {cachePackage} from '../collections/packages';
import {currentVisits} from '../collections/visits';
import {selectSiteKey} from '../slices/sessionSlice';
import type {AppThunk} from '../types';
import type {CreateVisitWrite, UploadPhotoWrite, Write} from './types';

type SendThunk = AppThunk<Promise<ApiError | undefined>>;

const UPLOAD_TIMEOUT_MS = 2 * MINUTE_MS;

/** A proxy's maintenance page or a captive portal can answer 200 without storing the write. */
const MISSING_ROW_ERROR: ApiError = {
  status: null,
  code: 'unreachable',
  detail: 'The response body is not a row with an id.',
};

/** Sends `write` once and caches the returned row. Resolves to the error, if any. */
export function sendWrite(write: Write, {queued}: {queued: boolean}): SendThunk {
  const {kind, subjectId, body} = write;
  switch (kind) {
    case 'createVisit':
      return createVisit({...write, body: {...body, queued}});
    case 'markEntry':
      return sendRequest(
        {url: `/visits/${subjectId}/entry`, body: {...body, queued}},
        currentVisits.upsertRow,
      );
    case 'markExit':
      return sendRequest({url: `/visits/${subjectId}/exit`, body}, currentVisits.upsertRow);
    case 'createPackage':
      return sendRequest({url: '/packages', body}, cachePackage);
    case 'uploadPhoto':
      return uploadPhoto(write);
    case 'handOverPackage':
      return sendRequest({url: `/packages/${subjectId}/hand-over`, body}, cachePackage);
    case 'logOpenFailure':
      return sendRequest({url: `/access-points/${subjectId}/open-failures`, body});
  }
}

function createVisit({subjectId, body, isCorrection}: CreateVisitWrite): SendThunk {
  return async dispatch => {
    const error = await dispatch(sendRequest({url: '/visits', body}, currentVisits.upsertRow));
    if (error || !isCorrection) {
      return error;
    }
    // The server ignores the values of a repeated id.
    const request: ApiRequest = {method: 'PATCH', url: `/visits/${subjectId}`, body};
    return dispatch(sendRequest(request, currentVisits.upsertRow));
  };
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
    // React Native sends an ArrayBuffer as raw bytes. Android requires its Content-Type.
    const request: ApiRequest = {
      method: 'PUT',
      url: `/packages/${subjectId}/photo`,
      headers: {'Content-Type': 'image/jpeg'},
      timeout: UPLOAD_TIMEOUT_MS,
      body,
    };
    return dispatch(sendRequest(request, cachePackage));
  };
}

// Bypasses the generated mutations, whose tag invalidation would refetch a list after each write.
function sendRequest<Row extends {id: string}>(
  request: ApiRequest,
  cacheRow?: (row: Row) => AppThunk,
): SendThunk {
  return async (dispatch, getState, {httpClient}) => {
    const siteKey = selectSiteKey(getState());
    const {data, error} = await httpClient.sendAuthenticated<Row | null>({
      method: 'POST',
      ...request,
    });
    if (error) {
      return error;
    }
    if (!data?.id) {
      return MISSING_ROW_ERROR;
    }
    if (cacheRow && selectSiteKey(getState()) === siteKey) {
      dispatch(cacheRow(data));
    }
  };
}
