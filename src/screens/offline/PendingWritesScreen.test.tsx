import {act, screen} from '@testing-library/react-native';

import {buildUnit} from '../../../test/factories';
import {buildErrorReply} from '../../../test/InMemoryServer';
import {
  acceptWrites,
  createPackage,
  createVisit,
  handOverPackage,
  listQueuedKinds,
  markEntry,
} from '../../../test/queue';
import {fillField, pressButton, pressControl, renderApp} from '../../../test/renderApp';
import {
  disconnectServer,
  flushUpdates,
  reconnectServer,
  type TestApp,
} from '../../../test/startStore';

let app: TestApp;

beforeEach(async () => {
  app = await renderApp({rows: {units: [buildUnit(), buildUnit({label: '803'})]}});
  acceptWrites(app.server);
  await disconnectServer(app);
});

async function enqueueWrite(submit: (app: TestApp, id: string) => Promise<unknown>) {
  await act(() => submit(app, 'subject'));
  await flushUpdates();
}

async function openRejectedPackage(field: string) {
  app.server.setReply(
    'POST /packages',
    buildErrorReply(400, 'validation_failed', {fields: {[field]: ['Invalid pk.']}}),
  );
  await enqueueWrite(createPackage);
  await reconnectServer(app);
  acceptWrites(app.server);
  await pressButton('1 change needs review');
}

it('opens a pending write’s data and reason from the banner', async () => {
  await enqueueWrite(createPackage);

  await pressButton('1 change will be sent when you reconnect');

  expect(screen.getByText('12:00 · DHL')).toBeOnTheScreen();
  expect(screen.getByText('Waiting for a connection')).toBeOnTheScreen();
});

it('offers neither Edit nor Discard for a write that the server may hold', async () => {
  app.server.setReply('POST /packages', buildErrorReply(500, 'server_error'));
  await enqueueWrite(createPackage);
  await reconnectServer(app);

  await pressButton('Sending 1 change');

  expect(screen.getByText(/Last attempt: The server had a problem/)).toBeOnTheScreen();
  expect(screen.queryAllByRole('button', {name: /Edit|Discard/})).toEqual([]);
});

it('names the reason for a rejection', async () => {
  await openRejectedPackage('unitId');

  expect(screen.getByText(/This unit is no longer active/)).toBeOnTheScreen();
});

it('resends an edited package with its original id, time and user', async () => {
  await openRejectedPackage('unitId');

  await pressButton('Edit');
  await fillField('Unit or resident', '803');
  await pressButton('Save');

  const [rejectedBody, editedBody] = app.server.listBodies('POST /packages');
  expect(editedBody).toEqual({...rejectedBody, unitId: 'unit-803'});
});

it('retries without a recordedBy that the server rejected', async () => {
  await openRejectedPackage('recordedBy');

  await pressButton('Retry');

  expect(app.server.listBodies('POST /packages')[1]).not.toHaveProperty('recordedBy');
});

it('shows the parking warning before parking is added to a queued visit', async () => {
  await enqueueWrite(createVisit);
  await pressButton(/1 change/);

  await pressButton('Edit');
  await pressControl('switch', 'Needs parking');
  await fillField('Licence plate', 'AB12CD');
  await pressButton('Save');
  await pressButton('Save without parking');
  await reconnectServer(app);

  expect(app.server.listBodies('POST /visits')).toMatchObject([
    {plate: 'AB12CD', acceptedParkingIssue: 'unconfirmed'},
  ]);
});

it('edits the receiver of a queued hand-over', async () => {
  await enqueueWrite(handOverPackage);
  await pressButton(/1 change/);

  await pressButton('Edit');
  await fillField('Receiver’s name', 'Luis Vera');
  await pressButton('Save');
  await reconnectServer(app);

  expect(app.server.listBodies('POST /packages/:id/hand-over')).toMatchObject([
    {receivedBy: 'Luis Vera'},
  ]);
});

describe('discarding a write that has a dependent write', () => {
  beforeEach(async () => {
    await enqueueWrite(createVisit);
    await pressButton(/1 change/);
    await pressButton('Discard');
    await enqueueWrite(markEntry);
  });

  it('warns about the dependent write', () => {
    expect(screen.getByText(/1 other change depends on it/)).toBeOnTheScreen();
  });

  it('discards both writes', async () => {
    await pressButton('Discard change');

    expect(listQueuedKinds(app)).toEqual([]);
  });
});
