/** @jest-environment node */
import {LocalSocketServer} from '../../test/LocalSocketServer';
import type {HttpClient} from './httpClient';
import {openSocket, type SiteSocket} from './socket';

jest.mock('socket.io-client', () => jest.requireActual('socket.io-client'));

let server: LocalSocketServer;
let socket: SiteSocket;
let controller: AbortController;

function createTokenSource() {
  let tokenNumber = 1;
  return {
    getAccessToken: async () => ({data: {token: `token-${tokenNumber}`}}),
    discardAccessToken: () => (tokenNumber += 1),
  } as unknown as HttpClient;
}

function waitForEvent(eventName: 'connect' | 'incident') {
  return new Promise(resolve => socket.once(eventName, resolve as never));
}

beforeEach(async () => {
  jest.useRealTimers();
  server = new LocalSocketServer();
  controller = new AbortController();
  socket = openSocket(await server.start(), createTokenSource(), controller.signal);
  await waitForEvent('connect');
});

afterEach(async () => {
  controller.abort();
  await server.stop();
});

it('receives server events', async () => {
  server.io.emit('incident', {id: 'incident-1'});

  expect(await waitForEvent('incident')).toEqual({id: 'incident-1'});
});

it('reconnects with a fresh token after the old one is refused', async () => {
  server.validToken = 'token-2';

  socket.io.engine.close();
  await waitForEvent('connect');

  expect((await server.io.fetchSockets()).at(-1)?.handshake.auth).toEqual({token: 'token-2'});
});

it('reconnects after the server closes the socket', async () => {
  server.validToken = 'token-2';

  server.io.disconnectSockets();
  await waitForEvent('connect');

  expect(socket.connected).toBe(true);
});

it('reconnects after a restart during the backoff delay', async () => {
  socket.io.reconnectionDelay(3_600_000).reconnectionDelayMax(3_600_000);
  socket.io.engine.close();

  socket.disconnect().connect();
  await waitForEvent('connect');

  expect(socket.connected).toBe(true);
});

it('stops reconnecting when the signal aborts', () => {
  controller.abort();

  expect(socket.active).toBe(false);
});
