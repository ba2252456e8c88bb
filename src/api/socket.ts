import {io, type Socket} from 'socket.io-client';

import {SECOND_MS} from '../constants/timing';
import type {HttpClient} from './httpClient';
import type {ClientEvents, ServerEvents} from './socketEvents';

const MIN_RECONNECT_DELAY_MS = SECOND_MS / 2;
const MAX_RECONNECT_DELAY_MS = 10 * SECOND_MS;

export type SiteSocket = Socket<ServerEvents, ClientEvents>;

/** Opens a socket that reconnects with backoff and a valid token until `signal` aborts. */
export function openSocket(
  serverUrl: string,
  httpClient: HttpClient,
  signal: AbortSignal,
): SiteSocket {
  const socket: SiteSocket = io(serverUrl, {
    transports: ['websocket'],
    forceNew: true,
    reconnectionDelay: MIN_RECONNECT_DELAY_MS,
    reconnectionDelayMax: MAX_RECONNECT_DELAY_MS,
    async auth(sendAuth) {
      const {engine} = socket.io;
      const {data} = await httpClient.getAccessToken();
      // A connection that opened during the refresh sends its own handshake.
      if (socket.io.engine === engine) {
        sendAuth(data ?? {});
      }
    },
  });
  let refusalCount = 0;
  let reconnectTimer: ReturnType<typeof setTimeout> | undefined;

  // Socket.IO reconnects after a transport failure, but not after the server refuses or closes.
  function reconnectAfterRefusal(): void {
    if (socket.active || signal.aborted) {
      return;
    }
    httpClient.discardAccessToken();
    const delayMs = Math.min(MIN_RECONNECT_DELAY_MS * 2 ** refusalCount, MAX_RECONNECT_DELAY_MS);
    refusalCount += 1;
    reconnectTimer = setTimeout(() => socket.connect(), delayMs);
  }

  socket.io.on('open', () => clearTimeout(reconnectTimer));
  socket.on('connect', () => {
    refusalCount = 0;
  });
  socket.on('connect_error', reconnectAfterRefusal);
  socket.on('disconnect', reconnectAfterRefusal);
  signal.addEventListener('abort', () => {
    clearTimeout(reconnectTimer);
    socket.disconnect();
  });
  return socket;
}
