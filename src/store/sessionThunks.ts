import {api, type CredentialsRequest} from '../api/generated';
import {deleteStoredCollections} from './collections/persistence';
import {
  sessionStarted,
  selectClockOffsetMs,
  selectProfile,
  selectServerUrl,
  serverUrlChanged,
  sessionEnded,
} from './slices/sessionSlice';
import type {AppThunk} from './types';

export function applyDefaultServerUrl(): AppThunk {
  return (dispatch, getState, {services}) => {
    if (selectServerUrl(getState()) === '') {
      dispatch(serverUrlChanged(services.serverDefaults.url));
    }
  };
}

/** Rejects with the API error if the credentials are refused. */
export function signIn(credentialsRequest: CredentialsRequest): AppThunk<Promise<void>> {
  return async (dispatch, _getState, {httpClient, services}) => {
    const request = api.endpoints.signIn.initiate({credentialsRequest}, {track: false});
    const {token, refreshToken, profile} = await dispatch(request).unwrap();
    await services.tokenStorage.saveToken(refreshToken);
    httpClient.startSession(token);
    dispatch(sessionStarted(profile));
  };
}

export function signOut(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, {services}) => {
    // Signing in again is the only way to replace a token that the keychain cannot decrypt.
    const refreshToken = await services.tokenStorage.loadToken().catch(() => null);
    await dispatch(endSession({isExpired: false}));
    if (refreshToken !== null) {
      const refreshTokenRequest = {refreshToken};
      await dispatch(api.endpoints.signOut.initiate({refreshTokenRequest}, {track: false}));
    }
  };
}

/** Deletes the tokens and cached site data. The offline queue stays for the next user. */
export function endSession(options: {isExpired: boolean}): AppThunk<Promise<void>> {
  return async (dispatch, getState, {httpClient, services}) => {
    if (selectProfile(getState()) === null) {
      return;
    }
    dispatch(sessionEnded(options));
    // A storage failure must not leave the access token or the query cache to the next user.
    await Promise.allSettled([services.tokenStorage.deleteToken(), deleteStoredCollections()]);
    httpClient.discardAccessToken();
    dispatch(api.util.resetApiState());
  };
}

/** Returns the current time on the server's clock. */
export function getServerTimeMs(): AppThunk<number> {
  return (_dispatch, getState) => Date.now() + selectClockOffsetMs(getState());
}
