import axios, {type AxiosRequestConfig} from 'axios';

import {REQUEST_TIMEOUT_MS} from '../constants/timing';
import {SESSION_REPLACED_ERROR, toApiError, toStorageError, type ApiResult} from './errors';
import type {AccessToken, RefreshTokenRequest} from './generated';

/** The range that contains the server's clock minus the phone's. */
export interface ClockOffsetBounds {
  minMs: number;
  maxMs: number;
}

export interface ApiRequest extends Pick<
  AxiosRequestConfig,
  'method' | 'responseType' | 'signal' | 'timeout'
> {
  url: string;
  params?: object;
  headers?: Record<string, string>;
  body?: unknown;
}

export interface HttpClientCallbacks {
  getServerUrl(): string;
  loadRefreshToken(): Promise<string | null>;
  onSessionExpired(): void;
  onReachabilityMeasured(isReachable: boolean): void;
  onClockOffsetMeasured(bounds: ClockOffsetBounds): void;
}

export class HttpClient {
  /** Concurrent requests await the same promise, so only one refresh runs at a time. */
  private accessToken: Promise<ApiResult<AccessToken>> | null = null;
  private sessionNumber = 0;
  /** When the latest request that succeeded was sent. */
  private lastSuccessSentAtMs = 0;
  private unreachableCount = 0;

  constructor(private readonly callbacks: HttpClientCallbacks) {}

  /** Sends `request` with the access token, refreshing it once after a 401. */
  async sendAuthenticated<Data>(request: ApiRequest): Promise<ApiResult<Data>> {
    const accessToken = this.getAccessToken();
    const result = await this.sendWithToken<Data>(request, accessToken);
    if (result.error?.status !== 401 || (await accessToken).error) {
      return result;
    }
    if (this.accessToken === accessToken) {
      this.discardAccessToken();
    }
    return this.sendWithToken(request, this.getAccessToken());
  }

  async sendAnonymous<Data>({body, ...config}: ApiRequest): Promise<ApiResult<Data>> {
    const sentAtMs = Date.now();
    const {unreachableCount} = this;
    try {
      const response = await axios.request<Data>({
        timeout: REQUEST_TIMEOUT_MS,
        ...config,
        baseURL: this.callbacks.getServerUrl(),
        data: body,
      });
      this.lastSuccessSentAtMs = sentAtMs;
      // A response that was in flight when the connection failed does not indicate recovery.
      if (unreachableCount === this.unreachableCount) {
        this.callbacks.onReachabilityMeasured(true);
      }
      this.measureClockOffset(response.headers['x-server-time'], sentAtMs);
      return {data: response.data};
    } catch (cause) {
      const error = toApiError(cause);
      // An upload has its own timeout, which a slow link exceeds while the server is reachable.
      const isUpload = config.timeout !== undefined;
      const hasRecovered = this.lastSuccessSentAtMs > sentAtMs;
      if (
        error.code === 'unreachable' ||
        (error.code === 'timeout' && !isUpload && !hasRecovered)
      ) {
        this.reportUnreachable();
      }
      return {error};
    }
  }

  /** Marks the server unreachable until a request sent after this call succeeds. */
  reportUnreachable(): void {
    this.unreachableCount += 1;
    this.callbacks.onReachabilityMeasured(false);
  }

  getAccessToken(): Promise<ApiResult<AccessToken>> {
    if (this.accessToken === null) {
      const accessToken = this.requestAccessToken().then(result => {
        // The comparison ignores a refresh that a sign-in or sign-out has superseded.
        if (result.error && this.accessToken === accessToken) {
          this.discardAccessToken();
          if (result.error.status === 401) {
            this.callbacks.onSessionExpired();
          }
        }
        return result;
      });
      this.accessToken = accessToken;
    }
    return this.accessToken;
  }

  /** Sets the access token, and makes the requests of the previous session fail. */
  startSession(token: string): void {
    this.sessionNumber += 1;
    this.accessToken = Promise.resolve({data: {token}});
  }

  discardAccessToken(): void {
    this.accessToken = null;
  }

  private async requestAccessToken(): Promise<ApiResult<AccessToken>> {
    let refreshToken: string | null;
    try {
      refreshToken = await this.callbacks.loadRefreshToken();
    } catch (cause) {
      return {error: toStorageError(cause)};
    }
    if (refreshToken === null) {
      return {error: {status: 401, code: 'invalid_token', detail: 'No refreshToken is stored.'}};
    }
    const body: RefreshTokenRequest = {refreshToken};
    return this.sendAnonymous({url: '/auth/refresh', method: 'POST', body});
  }

  private async sendWithToken<Data>(
    request: ApiRequest,
    accessToken: Promise<ApiResult<AccessToken>>,
  ): Promise<ApiResult<Data>> {
    const {sessionNumber} = this;
    const {data, error} = await accessToken;
    if (error || sessionNumber !== this.sessionNumber) {
      return {error: error ?? SESSION_REPLACED_ERROR};
    }
    const headers = {...request.headers, Authorization: `Bearer ${data.token}`};
    const result = await this.sendAnonymous<Data>({...request, headers});
    return sessionNumber === this.sessionNumber ? result : {error: SESSION_REPLACED_ERROR};
  }

  private measureClockOffset(serverTime: unknown, sentAtMs: number): void {
    if (typeof serverTime === 'string') {
      const serverMs = Date.parse(serverTime);
      this.callbacks.onClockOffsetMeasured({
        minMs: serverMs - Date.now(),
        maxMs: serverMs - sentAtMs,
      });
    }
  }
}
