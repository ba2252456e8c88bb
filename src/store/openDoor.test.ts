import {NOW} from '../../test/factories';
import {buildDelayedReply, buildErrorReply, type Reply} from '../../test/InMemoryServer';
import {
  advanceTime,
  disconnectServer,
  flushUpdates,
  reconnectServer,
  startStore,
} from '../../test/startStore';
import {openDoor} from './openDoor';
import {clockOffsetMeasured} from './slices/sessionSlice';

const DOOR = {id: 'door', name: 'Main entrance'};
const OPEN_ROUTE = 'POST /access-points/door/open';
const FAILURE_ROUTE = 'POST /access-points/door/open-failures';
const OK_REPLY = {body: {result: 'ok'}};

async function startWithOpenReply(reply: Reply | (() => Promise<Reply>)) {
  const app = await startStore();
  app.server.setReply(OPEN_ROUTE, reply);
  app.server.setReply(FAILURE_ROUTE, {body: {id: 'event'}});
  return app;
}

it('sets expiresAt 8 s ahead on the server’s clock', async () => {
  const {store, server} = await startWithOpenReply(OK_REPLY);
  store.dispatch(clockOffsetMeasured({minMs: 60_000, maxMs: 60_000}));
  jest.setSystemTime(new Date(NOW));

  await store.dispatch(openDoor(DOOR));

  expect(server.listBodies(OPEN_ROUTE)).toMatchObject([{expiresAt: '2027-03-01T15:01:08.000Z'}]);
});

it('sends a new eventId with each command', async () => {
  const {store, server} = await startWithOpenReply(OK_REPLY);

  await store.dispatch(openDoor(DOOR));
  await store.dispatch(openDoor(DOOR));

  expect(new Set(server.listBodies(OPEN_ROUTE).map(body => body.eventId)).size).toBe(2);
});

it('sends the command through the call that callId names', async () => {
  const {store, server} = await startStore();
  server.setReply('POST /call-logs/call/open-door', OK_REPLY);

  expect(await store.dispatch(openDoor(DOOR, {callId: 'call'}))).toEqual({data: {result: 'ok'}});
});

it('accepts a response that arrives just before the timeout', async () => {
  const {store} = await startWithOpenReply(buildDelayedReply(OK_REPLY, 7_999));

  const result = store.dispatch(openDoor(DOOR));
  await advanceTime(8_000);

  expect(await result).toEqual({data: {result: 'ok'}});
});

it('times out after 8 s', async () => {
  const {store} = await startWithOpenReply(buildDelayedReply(OK_REPLY, 8_001));

  const result = store.dispatch(openDoor(DOOR));
  await advanceTime(8_000);

  expect(await result).toEqual({data: {result: 'failed', failureReason: 'timeout'}});
});

it('logs a timeout under the command’s eventId', async () => {
  const {store, server} = await startWithOpenReply(buildDelayedReply(OK_REPLY, 60_000));

  store.dispatch(openDoor(DOOR));
  await advanceTime(9_000);

  const [command] = server.listBodies(OPEN_ROUTE);
  expect(server.listBodies(FAILURE_ROUTE)).toMatchObject([{eventId: command?.eventId}]);
});

it('does not resend the command when a token refresh outlasts the timeout', async () => {
  const {store, server} = await startWithOpenReply(buildErrorReply(401, 'invalid_token'));
  server.setReply('POST /auth/refresh', buildDelayedReply({body: {token: 'refreshed'}}, 9_000));

  store.dispatch(openDoor(DOOR));
  await advanceTime(10_000);

  expect(server.listBodies(OPEN_ROUTE)).toHaveLength(1);
});

it('reports a 5xx response as a timeout, because the door may have opened', async () => {
  const {store} = await startWithOpenReply(buildErrorReply(500, 'server_error'));

  expect((await store.dispatch(openDoor(DOOR))).data?.failureReason).toBe('timeout');
});

it('returns the error of a 4xx response', async () => {
  const {store} = await startWithOpenReply(buildErrorReply(404, 'not_found'));

  expect((await store.dispatch(openDoor(DOOR))).error?.code).toBe('not_found');
});

describe('after a lost response and a reconnection', () => {
  async function loseResponse() {
    const app = await startWithOpenReply('unreachable');
    await app.store.dispatch(openDoor(DOOR));
    await flushUpdates();
    await reconnectServer(app);
    return app;
  }

  it('replays the failure log', async () => {
    const {server} = await loseResponse();

    expect(server.listBodies(FAILURE_ROUTE)).toHaveLength(1);
  });

  it('does not replay the command', async () => {
    const {server} = await loseResponse();

    expect(server.listBodies(OPEN_ROUTE)).toHaveLength(1);
  });
});

it('never sends a command that was given offline', async () => {
  const app = await startWithOpenReply(OK_REPLY);
  await disconnectServer(app);
  // The server would now record a request, but the store still considers it unreachable.
  app.server.isReachable = true;

  await app.store.dispatch(openDoor(DOOR));
  await reconnectServer(app);

  expect(app.server.listBodies(OPEN_ROUTE)).toEqual([]);
});
