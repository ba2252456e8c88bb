import {configureStore, createListenerMiddleware, type Store} from '@reduxjs/toolkit';
import {persistStore} from 'redux-persist';

import {api} from '../api/generated';
import {HttpClient} from '../api/httpClient';
import type {Services} from '../services';
import {startCrashReporterListener} from './listeners/crashReporterListener';
import {startPreferencesListener} from './listeners/preferencesListener';
import {startSiteLifecycleListener} from './listeners/siteLifecycleListener';
import {handleNotificationPress} from './notifications/handleNotificationPress';
import {createRootReducer} from './rootReducer';
import {endSession, applyDefaultServerUrl} from './sessionThunks';
import {reachabilityMeasured, selectIsOffline} from './slices/connectionSlice';
import {clockOffsetMeasured, selectServerUrl} from './slices/sessionSlice';
import type {AppDispatch, RootState, ThunkExtra} from './types';

export type AppStore = Store<RootState> & {dispatch: AppDispatch};

export function createStore(services: Services): AppStore {
  const httpClient = new HttpClient({
    getServerUrl: () => selectServerUrl(store.getState()),
    loadRefreshToken: () => services.tokenStorage.loadToken(),
    onSessionExpired: () => store.dispatch(endSession({isExpired: true})),
    onReachabilityMeasured: isReachable => store.dispatch(reachabilityMeasured(isReachable)),
    onClockOffsetMeasured: bounds => store.dispatch(clockOffsetMeasured(bounds)),
  });
  const extra: ThunkExtra = {
    services,
    httpClient,
    isOffline: () => selectIsOffline(store.getState()),
  };
  const appListeners = createListenerMiddleware<RootState, AppDispatch, ThunkExtra>({extra});
  const siteListeners = createListenerMiddleware<RootState, AppDispatch, ThunkExtra>({extra});

  const store: AppStore = configureStore({
    reducer: createRootReducer(),
    middleware: getDefaultMiddleware =>
      // Both development checks walk every cached row on each action.
      getDefaultMiddleware({
        thunk: {extraArgument: extra},
        immutableCheck: false,
        serializableCheck: false,
      })
        .prepend(appListeners.middleware, siteListeners.middleware)
        .concat(api.middleware),
  });

  startCrashReporterListener(appListeners.startListening);
  startPreferencesListener(appListeners.startListening);
  startSiteLifecycleListener(appListeners.startListening, siteListeners);
  services.pushService.onNotificationPress(press => store.dispatch(handleNotificationPress(press)));
  persistStore(store, null, () => store.dispatch(applyDefaultServerUrl()));
  return store;
}
