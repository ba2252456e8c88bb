import {NOW} from '../../../test/factories';
import {buildErrorReply} from '../../../test/InMemoryServer';
import {
  acceptWrites,
  createPackage,
  createVisit,
  deferReply,
  handOverPackage,
  listQueuedKinds,
  listSentWrites,
  markEntry,
  markExit,
  uploadPhoto,
} from '../../../test/queue';
import {
  advanceTime,
  disconnectServer,
  flushUpdates,
  reconnectServer,
  restartStore,
  startStore,
  type TestApp,
} from '../../../test/startStore';
import {socketConnected} from '../slices/connectionSlice';
import {discardWrite} from './changeEntry';
import {selectRejectedEntries} from './selectors';

let app: TestApp;

beforeEach(async () => {
  app = await startStore();
  acceptWrites(app.server);
  await disconnectServer(app);
});

it('replays writes in order after a restart', async () => {
  await createVisit(app, 'v1');
  await markEntry(app, 'v1');
  await createPackage(app, 'p1');
  await markExit(app, 'v1');

  await reconnectServer(await restartStore(app));

  expect(listSentWrites(app)).toEqual([
    'POST /visits',
    'POST /visits/v1/entry',
    'POST /packages',
    'POST /visits/v1/exit',
  ]);
});

it('sends the time at which the write was made', async () => {
  await createPackage(app, 'p1');
  await advanceTime(120_000);

  await reconnectServer(app);

  expect(app.server.listBodies('POST /packages')[0]?.receivedAt).toContain(NOW.slice(0, 17));
});

it('retries a 500 every 5 seconds without sending later writes', async () => {
  app.server.setReply('POST /packages', buildErrorReply(500, 'server_error'));
  await createPackage(app, 'p1');
  await createVisit(app, 'v1');

  await reconnectServer(app);
  await advanceTime(5000);

  expect(listSentWrites(app)).toEqual(['POST /packages', 'POST /packages']);
});

it('blocks only the dependents of a rejected write', async () => {
  app.server.setReply('POST /packages', buildErrorReply(400, 'validation_failed'));
  await createPackage(app, 'p1');
  await uploadPhoto(app, 'p1');
  await handOverPackage(app, 'p1');
  await handOverPackage(app, 'p2');

  await reconnectServer(app);

  expect(listSentWrites(app)).toEqual(['POST /packages', 'POST /packages/p2/hand-over']);
});

it('keeps a rejection across a restart', async () => {
  app.server.setReply('POST /packages/:id/hand-over', buildErrorReply(409, 'already_handed_over'));
  await handOverPackage(app, 'p1');
  await reconnectServer(app);

  const {store} = await restartStore(app);

  expect(selectRejectedEntries(store.getState())).toMatchObject([
    {rejection: {code: 'already_handed_over'}},
  ]);
});

it('does not send a write whose discard is being stored', async () => {
  await createPackage(app, 'p1');
  app.server.isReachable = true;

  app.store.dispatch(discardWrite(1));
  app.store.dispatch(socketConnected());
  await flushUpdates();

  expect(listSentWrites(app)).toEqual([]);
});

it('refuses to discard a write whose replay has started', async () => {
  await createPackage(app, 'p1');

  app.store.dispatch(socketConnected());

  expect(await app.store.dispatch(discardWrite(1))).toMatchObject({code: 'already_sent'});
});

describe('a queued photo', () => {
  beforeEach(async () => {
    await createPackage(app, 'p1');
    await uploadPhoto(app, 'p1');
  });

  it('is uploaded as raw bytes after a restart', async () => {
    await reconnectServer(await restartStore(app));

    const [body] = app.server.listBodies('PUT /packages/p1/photo');
    expect(Buffer.from(body as unknown as ArrayBuffer).toString()).toBe('file:///tmp/capture.jpg');
  });

  it('waits for its package', async () => {
    deferReply(app.server, 'POST /packages');

    await reconnectServer(app);

    expect(listSentWrites(app)).toEqual(['POST /packages']);
  });

  it('does not wait for another package', async () => {
    deferReply(app.server, 'POST /packages');
    await uploadPhoto(app, 'p2');

    await reconnectServer(app);

    expect(listSentWrites(app)).toContain('PUT /packages/p2/photo');
  });

  it('does not block a queued write while uploading', async () => {
    deferReply(app.server, 'PUT /packages/:id/photo');
    await handOverPackage(app, 'p1');

    await reconnectServer(app);

    expect(listQueuedKinds(app)).toEqual(['uploadPhoto']);
  });

  it('does not block a direct write while uploading', async () => {
    deferReply(app.server, 'PUT /packages/:id/photo');
    await reconnectServer(app);

    expect(await createPackage(app, 'p2')).toEqual({data: 'sent'});
  });

  it('does not block the hand-over after its rejection', async () => {
    app.server.setReply('PUT /packages/:id/photo', buildErrorReply(400, 'invalid_image'));
    await reconnectServer(app);

    await handOverPackage(app, 'p1');

    expect(listSentWrites(app)).toContain('POST /packages/p1/hand-over');
  });

  it('needs review when its file is unreadable', async () => {
    app.services.photoStorage.files.clear();

    await reconnectServer(app);

    expect(selectRejectedEntries(app.store.getState())).toMatchObject([
      {rejection: {code: 'photo_unreadable'}},
    ]);
  });

  it('is deleted after the upload', async () => {
    await reconnectServer(app);

    expect(app.services.photoStorage.files.size).toBe(0);
  });

  it('is deleted when its package is discarded', async () => {
    await app.store.dispatch(discardWrite(1));

    expect(app.services.photoStorage.files.size).toBe(0);
  });
});
