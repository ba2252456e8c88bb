import {buildProfile, buildVisit} from '../../test/factories';
import {buildCallLog} from '../../test/factories/calls';
import {buildDelayedReply, buildErrorReply, type ReceivedRequest} from '../../test/InMemoryServer';
import {
  acceptSignIn,
  advanceTime,
  flushUpdates,
  startStore,
  type TestApp,
} from '../../test/startStore';
import {api} from '../api/generated';
import {fetchRingingCalls} from './calls/ringingThunks';
import {selectListedVisits} from './collections/visits';
import {openDoor} from './openDoor';
import {signIn, signOut} from './sessionThunks';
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

it('deletes the stored rows at sign-out', async () => {
  const {store} = await startStore({rows: {visits: [buildVisit()]}});
  await advanceTime(1000);

  await store.dispatch(signOut());
  await advanceTime(1000);

  expect(await listStorageKeys('collection:')).toEqual([]);
});

it('clears the query cache at sign-out', async () => {
  const {store} = await startStore({rows: {visits: [buildVisit()]}});

  await store.dispatch(signOut());

  expect(selectListedVisits(store.getState())).toEqual([]);
});

it('signs out when the keychain cannot be read', async () => {
  const {store, services} = await startStore();
  jest.spyOn(services.tokenStorage, 'loadToken').mockRejectedValue(new Error('Decryption failed.'));

  await store.dispatch(signOut());

  expect(selectProfile(store.getState())).toBeNull();
});

it('clears the query cache when the keychain cannot delete the token', async () => {
  const {store, services} = await startStore({rows: {visits: [buildVisit()]}});
  jest.spyOn(services.tokenStorage, 'deleteToken').mockRejectedValue(new Error('Access denied.'));

  await store.dispatch(signOut());

  expect(selectListedVisits(store.getState())).toEqual([]);
});

describe('with a request of the previous user in flight', () => {
  async function switchUser({server, store}: TestApp) {
    await store.dispatch(signOut());
    acceptSignIn(server, buildProfile({id: 'second-user'}));
    await store.dispatch(signIn({email: 'diego@example.com', password: 'password'}));
  }

  it('does not repeat the request with the next user’s token', async () => {
    const app = await startStore();
    const reply = buildDelayedReply(buildErrorReply(401, 'invalid_token'), 1000);
    app.server.setReply('POST /access-points/door/open', reply);
    app.store.dispatch(openDoor({id: 'door', name: 'Main entrance'}));
    await flushUpdates();

    await switchUser(app);
    await advanceTime(1000);

    expect(app.server.listBodies('POST /access-points/door/open')).toHaveLength(1);
  });

  it('discards the response', async () => {
    const app = await startStore();
    const page = {body: {results: [buildCallLog()], next: null}};
    app.server.setReply('GET /call-logs', buildDelayedReply(page, 1000));
    app.store.dispatch(fetchRingingCalls());
    await flushUpdates();

    await switchUser(app);
    await advanceTime(1000);

    expect(app.services.callMedia.isRinging).toBe(false);
  });
});

it('corrects a phone clock that is an hour behind', async () => {
  const app = await startStore();
  jest.setSystemTime(new Date('2027-03-01T15:00:00Z'));
  app.server.setReply('GET /units/:id', {headers: {'x-server-time': '2027-03-01T16:00:00Z'}});

  await fetchUnit(app);

  expect(selectClockOffsetMs(app.store.getState())).toBe(3_600_000);
});
