import {AxiosError, isAxiosError} from 'axios';

import type {VisitConflict} from './generated';

/** The server's error body. `status` is null when no response of the API arrived. */
export type ApiError = VisitConflict & {status: number | null};

export type ApiResult<Data> = {data: Data; error?: undefined} | {error: ApiError; data?: undefined};

const TIMEOUT_CODES: (string | undefined)[] = [AxiosError.ECONNABORTED, AxiosError.ETIMEDOUT];
const CODES_BY_PROXY_STATUS: Record<number, string> = {413: 'body_too_large', 429: 'throttled'};
/** The error body of an image request is a Blob, so only its status is available. */
const CODES_BY_IMAGE_STATUS: Record<number, string> = {401: 'invalid_token', 404: 'not_found'};
const RETRYABLE_CLIENT_STATUSES = [401, 403, 408, 429];

export const OFFLINE_ERROR: ApiError = {
  status: null,
  code: 'offline',
  detail: 'The request was not sent because the server is unreachable.',
};

export const SESSION_REPLACED_ERROR: ApiError = {
  status: null,
  code: 'aborted',
  detail: 'Another session started while the request was in flight.',
};

export function toApiError(error: unknown): ApiError {
  if (!isAxiosError<VisitConflict | undefined>(error)) {
    throw error;
  }
  const {response, code, message: detail} = error;
  if (typeof response?.data?.code === 'string') {
    return {...response.data, status: response.status};
  }
  if (response?.config.responseType === 'blob') {
    const {status} = response;
    return {status, code: CODES_BY_IMAGE_STATUS[status] ?? 'server_error', detail};
  }
  const proxyCode = response && CODES_BY_PROXY_STATUS[response.status];
  if (proxyCode) {
    return {status: response.status, code: proxyCode, detail};
  }
  if (code === AxiosError.ERR_CANCELED) {
    return {status: null, code: 'aborted', detail};
  }
  return {status: null, code: TIMEOUT_CODES.includes(code) ? 'timeout' : 'unreachable', detail};
}

export function toStorageError(cause: unknown): ApiError {
  return {status: null, code: 'storage_failed', detail: String(cause)};
}

/** True if repeating the same request cannot succeed. */
export function isPermanentError({status}: ApiError): boolean {
  return status !== null && status < 500 && !RETRYABLE_CLIENT_STATUSES.includes(status);
}

/** True if the user can repeat the request with an override. */
export function isOverridableConflict({code}: {code?: string}): boolean {
  return code === 'parking_conflict' || code === 'deny_list_match';
}
