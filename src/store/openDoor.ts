import {v4 as generateUuid} from 'uuid';

import {OFFLINE_ERROR, type ApiResult} from '../api/errors';
import type {AccessPoint, OpenCommandRequest, OpenResult} from '../api/generated';
import type {ApiRequest, HttpClient} from '../api/httpClient';
import {SECOND_MS} from '../constants/timing';
import {toTimestamp} from '../utils/siteTime';
import {submitWrite} from './queue/submitWrite';
import {getWriteOrigin} from './queue/writeOrigin';
import type {AppThunk} from './types';

const OPEN_TIMEOUT_MS = 8 * SECOND_MS;
const TIMEOUT_RESULT: OpenResult = {result: 'failed', failureReason: 'timeout'};

export interface OpenDoorOptions {
  /** Sends the command through this call, whose log then records that the door was opened. */
  callId?: string;
}

/** Sends one open command, which is never retried or queued. */
export function openDoor(
  accessPoint: Pick<AccessPoint, 'id' | 'name'>,
  {callId}: OpenDoorOptions = {},
): AppThunk<Promise<ApiResult<OpenResult>>> {
  return async (dispatch, _getState, {httpClient, isOffline}) => {
    if (isOffline()) {
      return {error: OFFLINE_ERROR};
    }
    const origin = dispatch(getWriteOrigin());
    const eventId = generateUuid();
    const body: OpenCommandRequest = {
      eventId,
      expiresAt: toTimestamp(Date.parse(origin.at) + OPEN_TIMEOUT_MS),
    };
    const url = callId ? `/call-logs/${callId}/open-door` : `/access-points/${accessPoint.id}/open`;

    const result = await sendWithTimeout(httpClient, {method: 'POST', url, body});
    if (result !== null && isConclusive(result)) {
      return result;
    }
    dispatch(
      submitWrite({
        kind: 'logOpenFailure',
        subjectId: accessPoint.id,
        subjectName: accessPoint.name,
        body: {...origin, eventId},
      }),
    );
    return {data: TIMEOUT_RESULT};
  };
}

/** Resolves to null after OPEN_TIMEOUT_MS, also while the request still awaits an access token. */
function sendWithTimeout(
  httpClient: HttpClient,
  request: ApiRequest,
): Promise<ApiResult<OpenResult> | null> {
  return new Promise((resolve, reject) => {
    const controller = new AbortController();
    const timer = setTimeout(() => {
      controller.abort();
      resolve(null);
    }, OPEN_TIMEOUT_MS);
    httpClient
      .sendAuthenticated<OpenResult>({...request, signal: controller.signal})
      .then(resolve, reject)
      .finally(() => clearTimeout(timer));
  });
}

/** False after a lost response or a 5xx status, when the door may have opened. */
function isConclusive({error}: ApiResult<OpenResult>): boolean {
  return !error || (error.status !== null && error.status < 500);
}
