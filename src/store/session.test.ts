import {buildProfile, buildVisit} from '../../test/factories';
import {buildErrorReply, type ReceivedRequest} from '../../test/InMemoryServer';
import {
  advanceTime,
  disconnectServer,
  flushUpdates,
  reconnectServer,
  restartStore,
  startStore,
  type TestApp,
} from '../../test/startStore';
import {api} from '../api/generated';
import {selectListedVisits} from './collections/visits';
import {signOut} from './sessionThunks';
import {selectConnectionStatus} from './slices/connectionSlice';
import {selectClockOffsetMs, selectProfile} from './slices/sessionSlice';
import {listStorageKeys} from './storage';

function acceptRefreshedTokenOnly({authorization}: ReceivedRequest) {
  return authorization === 'Bearer refreshed'
    ? {body: {id: 'unit'}}
    : buildErrorReply(401, 'invalid_token');
}

function fetchUnit({store}: TestApp, id = 'unit') {
  return store.dispatch(api.endpoints.getUnit.initiate({id}));
}

it('repeats a request with a refreshed token after a 401', async () => {
  const app = await startStore();
  app.server.setReply('GET /units/:id', acceptRefreshedTokenOnly);

  expect((await fetchUnit(app)).data).toEqual({id: 'unit'});
});

it('refreshes once for concurrent 401 responses', async () => {
  const app = await startStore();
  app.server.setReply('GET /units/:id', acceptRefreshedTokenOnly);

  await Promise.all([fetchUnit(app, 'first'), fetchUnit(app, 'second')]);

  expect(app.server.listBodies('POST /auth/refresh')).toEqual([{refreshToken: 'refresh'}]);
});

it('signs out when the refresh token is refused', async () => {
  const app = await startStore();
  app.server.setReply('GET /units/:id', acceptRefreshedTokenOnly);
  app.server.setReply('POST /auth/refresh', buildErrorReply(401, 'invalid_token'));

  await fetchUnit(app);

  expect(selectProfile(app.store.getState())).toBeNull();
});

it('stays signed in when the refresh fails on the network', async () => {
  const app = await startStore();
  app.server.setReply('GET /units/:id', acceptRefreshedTokenOnly);
  app.server.setReply('POST /auth/refresh', 'unreachable');

  await fetchUnit(app);

  expect(selectProfile(app.store.getState())).toEqual(buildProfile());
});

it('revokes the session on the server at sign-out', async () => {
  const {store, server} = await startStore();

  await store.dispatch(signOut());

  expect(server.listBodies('POST /auth/logout')).toEqual([{refreshToken: 'refresh'}]);
});

it('deletes the refresh token at sign-out', async () => {
  const {store, services} = await startStore();

  await store.dispatch(signOut());

  expect(services.tokenStorage.token).toBeNull();
});

it('deletes the cached rows at sign-out', async () => {
  const {store} = await startStore({rows: {visits: [buildVisit()]}});
  await advanceTime(1000);

  await store.dispatch(signOut());
  await advanceTime(1000);

  expect(await listStorageKeys('collection:')).toEqual([]);
  expect(selectListedVisits(store.getState())).toEqual([]);
});

it('restores the cached visits on a cold start without a connection', async () => {
  const visit = buildVisit();
  const app = await startStore({rows: {visits: [visit]}});
  await advanceTime(1000);
  await disconnectServer(app);

  const {store} = await restartStore(app);

  expect(selectListedVisits(store.getState())).toEqual([visit]);
});

it('refetches visits after a reconnect', async () => {
  const app = await startStore();
  await disconnectServer(app);
  app.server.rowsByResource.visits = [buildVisit({id: 'missed'})];

  await reconnectServer(app);

  expect(selectListedVisits(app.store.getState())).toMatchObject([{id: 'missed'}]);
});

it('fetches every page of the current visits', async () => {
  const app = await startStore();
  await disconnectServer(app);
  app.server.setReply('GET /visits', ({params}) => ({
    body: {results: [buildVisit()], next: params.cursor ? null : 'page-2'},
  }));

  await reconnectServer(app);

  expect(selectListedVisits(app.store.getState())).toHaveLength(2);
});

it('keeps a visit that arrives on the socket during a fetch', async () => {
  const {store, server, socket} = await startStore();
  const emptyPage = {body: {results: [], next: null}};
  server.setReply(
    'GET /visits',
    () => new Promise(resolve => setTimeout(() => resolve(emptyPage), 1000)),
  );
  store.dispatch(api.util.invalidateTags(['visits']));
  await flushUpdates();

  await socket.receiveEvent('visit_updated', buildVisit({id: 'new'}));
  await advanceTime(1000);

  expect(selectListedVisits(store.getState())).toMatchObject([{id: 'new'}]);
});

it('ignores a socket event that is older than the cached visit', async () => {
  const visit = buildVisit({state: 'inside'});
  const {store, socket} = await startStore({rows: {visits: [visit]}});

  await socket.receiveEvent('visit_updated', {
    ...visit,
    state: 'expected',
    updatedAt: '2027-03-01T14:00:00Z',
  });

  expect(selectListedVisits(store.getState())).toMatchObject([{state: 'inside'}]);
});

it('reports connecting while only the socket is down', async () => {
  const {store, socket} = await startStore();

  await socket.receiveEvent('disconnect');

  expect(selectConnectionStatus(store.getState())).toBe('connecting');
});

it('corrects a phone clock that is an hour behind', async () => {
  const app = await startStore();
  jest.setSystemTime(new Date('2027-03-01T15:00:00Z'));
  app.server.setReply('GET /units/:id', {headers: {'x-server-time': '2027-03-01T16:00:00Z'}});

  await fetchUnit(app);

  expect(selectClockOffsetMs(app.store.getState())).toBe(3_600_000);
});
