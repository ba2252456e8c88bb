import type {ListenerMiddlewareInstance} from '@reduxjs/toolkit';

import {openSocket} from '../../api/socket';
import {selectServerUrl, selectSiteKey} from '../slices/sessionSlice';
import type {AppDispatch, RootState, SiteContext, StartListening, ThunkExtra} from '../types';
import {startAccessListener} from './accessListener';
import {startAlertsListener} from './alertsListener';
import {startCallsListener} from './callsListener';
import {startCamerasListener} from './camerasListener';
import {startConnectionListener} from './connectionListener';
import {startHandoverListener} from './handoverListener';
import {startPackagesListener} from './packagesListener';
import {startParkingListener} from './parkingListener';
import {startPushListener} from './pushListener';
import {startQueueListener} from './queueListener';
import {startRefetchListener} from './refetchListener';
import {startVisitsListener} from './visitsListener';

const SITE_LISTENERS: ((context: SiteContext) => void)[] = [
  startConnectionListener,
  startRefetchListener,
  startQueueListener,
  startVisitsListener,
  startParkingListener,
  startPackagesListener,
  startAccessListener,
  startAlertsListener,
  startCamerasListener,
  startCallsListener,
  startHandoverListener,
  startPushListener,
];

/** Runs the socket and SITE_LISTENERS while a user is signed in to a configured site. */
export function startSiteLifecycleListener(
  startListening: StartListening,
  siteListeners: ListenerMiddlewareInstance<RootState, AppDispatch, ThunkExtra>,
): void {
  let controller: AbortController | undefined;

  startListening({
    predicate: (_action, state, previousState) =>
      selectSiteKey(state) !== selectSiteKey(previousState),
    effect(_action, {dispatch, getState, extra}) {
      controller?.abort();
      siteListeners.clearListeners();
      const siteKey = selectSiteKey(getState());
      if (siteKey === null) {
        return;
      }
      controller = new AbortController();
      const {signal} = controller;
      const context: SiteContext = {
        dispatch,
        getState,
        httpClient: extra.httpClient,
        services: extra.services,
        siteKey,
        signal,
        socket: openSocket(selectServerUrl(getState()), extra.httpClient, signal),
        startListening: siteListeners.startListening,
      };
      SITE_LISTENERS.forEach(startListener => startListener(context));
    },
  });
}
