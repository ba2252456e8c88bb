import {buildProfile, buildSite} from '../../../test/factories';
import {buildErrorReply, type Reply} from '../../../test/InMemoryServer';
import {
  acceptWrites,
  createPackage,
  deferReply,
  listQueuedKinds,
  listSentWrites,
  markEntry,
  uploadPhoto,
} from '../../../test/queue';
import {
  acceptSignIn,
  advanceTime,
  disconnectServer,
  flushUpdates,
  reconnectServer,
  restartStore,
  startStore,
  type TestApp,
} from '../../../test/startStore';
import {signIn, signOut} from '../sessionThunks';
import {storage} from '../storage';

let app: TestApp;

beforeEach(async () => {
  app = await startStore();
  acceptWrites(app.server);
});

async function signInAgain(profile = buildProfile()) {
  await app.store.dispatch(signOut());
  acceptSignIn(app.server, profile);
  await app.store.dispatch(signIn({email: profile.email, password: 'password'}));
  await flushUpdates();
}

async function enqueuePackage() {
  await disconnectServer(app);
  await createPackage(app, 'p1');
  app.server.isReachable = true;
}

it('sends a write directly while the queue is empty', async () => {
  expect(await createPackage(app, 'p1')).toEqual({data: 'sent'});
});

it('returns a 4xx to the caller without enqueuing the write', async () => {
  app.server.setReply('POST /packages', buildErrorReply(400, 'validation_failed'));

  const {error} = await createPackage(app, 'p1');

  expect(error?.code).toBe('validation_failed');
  expect(listQueuedKinds(app)).toEqual([]);
});

it.each<[string, Reply]>([
  ['a timeout', 'timeout'],
  ['a network error', 'unreachable'],
  ['a 500', buildErrorReply(500, 'server_error')],
  ['a 429', buildErrorReply(429, 'throttled')],
  ['a 404 that is not from the API', {status: 404, body: '<html>'}],
  ['a 200 that is not from the API', {status: 200, body: '<html>'}],
])('enqueues the write after %s', async (_name, reply) => {
  app.server.setReply('POST /packages', reply);

  expect(await createPackage(app, 'p1')).toEqual({data: 'queued'});
});

it('enqueues a write behind a pending one', async () => {
  app.server.setReply('POST /packages', buildErrorReply(500, 'server_error'));
  await createPackage(app, 'p1');

  expect(await markEntry(app, 'v1')).toEqual({data: 'queued'});
});

it('sends directly while the queue holds only a rejected write', async () => {
  app.server.setReply('POST /visits/:id/entry', buildErrorReply(400, 'validation_failed'));
  await disconnectServer(app);
  await markEntry(app, 'v1');
  await reconnectServer(app);
  acceptWrites(app.server);

  expect(await markEntry(app, 'v1')).toEqual({data: 'sent'});
});

it('returns an error when storage refuses the write', async () => {
  await disconnectServer(app);
  jest.spyOn(storage, 'setItem').mockRejectedValueOnce(new Error('SQLITE_FULL'));

  const {error} = await createPackage(app, 'p1');

  expect(error?.code).toBe('storage_failed');
  expect(listQueuedKinds(app)).toEqual([]);
});

describe('after the stored queue failed to load', () => {
  beforeEach(async () => {
    await disconnectServer(app);
    await createPackage(app, 'p1');
    jest.spyOn(storage, 'getMany').mockRejectedValueOnce(new Error('SQLITE_BUSY'));
    app = await restartStore(app);
  });

  it('does not overwrite a stored write with a new one', async () => {
    await markEntry(app, 'v1');

    expect(listQueuedKinds(await restartStore(app))).toEqual(['createPackage', 'markEntry']);
  });

  it('retries the load', async () => {
    await advanceTime(5000);

    expect(listQueuedKinds(app)).toEqual(['createPackage']);
  });
});

it('keeps a package and its photo when a 401 ends the session during the save', async () => {
  app.server.setReply('POST /packages', buildErrorReply(401, 'invalid_token'));
  app.server.setReply('POST /auth/refresh', buildErrorReply(401, 'invalid_token'));
  await createPackage(app, 'p1');
  await uploadPhoto(app, 'p1');

  acceptWrites(app.server);
  await signInAgain();

  expect(listSentWrites(app)).toEqual([
    'POST /packages',
    'POST /packages',
    'PUT /packages/p1/photo',
  ]);
});

it('replays the previous user’s write with their recordedBy', async () => {
  await enqueuePackage();
  await signInAgain(buildProfile({id: 'next-user'}));

  expect(app.server.listBodies('POST /packages')).toMatchObject([{recordedBy: 'user'}]);
});

describe('after sign-in to another site', () => {
  const otherProfile = buildProfile({siteId: 'other', site: buildSite({id: 'other'})});

  it('does not list the first site’s writes', async () => {
    await enqueuePackage();

    await signInAgain(otherProfile);

    expect(listQueuedKinds(app)).toEqual([]);
  });

  it('does not replay the first site’s writes', async () => {
    await enqueuePackage();

    await signInAgain(otherProfile);

    expect(listSentWrites(app)).toEqual([]);
  });

  it('stores a write that was in flight in the first site’s queue', async () => {
    const sendReply = deferReply(app.server, 'POST /packages');
    const result = createPackage(app, 'p1');
    await flushUpdates();
    await signInAgain(otherProfile);

    sendReply('timeout');
    await result;

    expect(await storage.getAllKeys()).toContain('queue:https://desk.test/site:1');
    expect(listQueuedKinds(app)).toEqual([]);
  });
});
