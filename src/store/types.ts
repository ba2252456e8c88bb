import type {
  ThunkAction,
  ThunkDispatch,
  TypedStartListening,
  UnknownAction,
} from '@reduxjs/toolkit';

import type {ApiContext} from '../api/baseApi';
import type {HttpClient} from '../api/httpClient';
import type {SiteSocket} from '../api/socket';
import type {Services} from '../services';
import type {RootState} from './rootReducer';

export interface ThunkExtra extends ApiContext {
  services: Services;
}

export type {RootState};
export type AppDispatch = ThunkDispatch<RootState, ThunkExtra, UnknownAction>;
export type AppThunk<Result = void> = ThunkAction<Result, RootState, ThunkExtra, UnknownAction>;
export type StartListening = TypedStartListening<RootState, AppDispatch, ThunkExtra>;

/** Valid while a user is signed in to a configured site. */
export interface SiteContext {
  dispatch: AppDispatch;
  getState(): RootState;
  httpClient: HttpClient;
  services: Services;
  /** Identifies the site and its server in storage keys. */
  siteKey: string;
  socket: SiteSocket;
  /** Aborts at sign-out, and when the site stops being configured. */
  signal: AbortSignal;
  /** Adds a store listener that is removed when `signal` aborts. */
  startListening: StartListening;
}
