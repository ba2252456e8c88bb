import {createApi, type BaseQueryFn} from '@reduxjs/toolkit/query/react';

import {OFFLINE_ERROR, type ApiError} from './errors';
import type {ApiRequest, HttpClient} from './httpClient';

/** The part of the store's thunk `extra` argument that the base query reads. */
export interface ApiContext {
  httpClient: HttpClient;
  isOffline(): boolean;
}

const ANONYMOUS_ENDPOINTS = ['checkHealth', 'requestPasswordReset', 'signIn', 'signOut'];

const sendRequest: BaseQueryFn<ApiRequest, unknown, ApiError> = (
  request,
  {endpoint, extra, signal, type},
) => {
  const {httpClient, isOffline} = extra as ApiContext;
  if (ANONYMOUS_ENDPOINTS.includes(endpoint)) {
    return httpClient.sendAnonymous(request);
  }
  if (type === 'mutation' && isOffline()) {
    return {error: OFFLINE_ERROR};
  }
  return httpClient.sendAuthenticated({...request, signal});
};

export const baseApi = createApi({baseQuery: sendRequest, endpoints: () => ({})});
