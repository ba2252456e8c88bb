import NetInfo from '@react-native-community/netinfo';

import {api} from '../../api/generated';
import {SECOND_MS} from '../../constants/timing';
import {startInterval} from '../../utils/timers';
import {
  selectConnectionStatus,
  socketConnected,
  socketDisconnected,
} from '../slices/connectionSlice';
import type {SiteContext} from '../types';

const HEALTH_CHECK_INTERVAL_MS = 3 * SECOND_MS;

/** Tracks the socket's state and whether the server, which may be on the LAN, is reachable. */
export function startConnectionListener({
  dispatch,
  getState,
  httpClient,
  signal,
  socket,
  startListening,
}: SiteContext): void {
  // The HTTP client reports each request's outcome as the server's reachability.
  function checkHealth(): void {
    if (!signal.aborted && selectConnectionStatus(getState()) !== 'live') {
      dispatch(api.util.prefetch('checkHealth', undefined, {force: true}));
    }
  }

  socket.on('connect', () => dispatch(socketConnected()));
  socket.on('disconnect', () => {
    dispatch(socketDisconnected());
    checkHealth();
  });

  // Restarting skips the socket's backoff delay and a handshake that hangs on the lost connection.
  startListening({
    predicate: (_action, state, previousState) =>
      selectConnectionStatus(previousState) === 'offline' &&
      selectConnectionStatus(state) === 'connecting',
    effect() {
      socket.disconnect().connect();
    },
  });

  // NetInfo's own internet probe would contact a third-party host.
  NetInfo.configure({reachabilityShouldRun: () => false});
  const unsubscribeFromNetwork = NetInfo.addEventListener(({isConnected}) => {
    if (isConnected === false) {
      httpClient.reportUnreachable();
    } else {
      checkHealth();
    }
  });

  signal.addEventListener('abort', () => unsubscribeFromNetwork());
  startInterval(signal, HEALTH_CHECK_INTERVAL_MS, checkHealth);
}
