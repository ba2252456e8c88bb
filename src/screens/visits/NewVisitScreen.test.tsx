import {screen} from '@testing-library/react-native';

import {buildUnit, buildVisit} from '../../../test/factories';
import {buildDelayedReply, buildErrorReply, InMemoryServer} from '../../../test/InMemoryServer';
import {acceptWrites, listSentWrites} from '../../../test/queue';
import {fillField, openScreen, pressButton, pressControl, renderApp} from '../../../test/renderApp';
import {advanceTime, disconnectServer, reconnectServer} from '../../../test/startStore';
import {selectQueueEntries} from '../../store/slices/queueSlice';

async function renderFilledForm() {
  const app = await renderApp();
  await pressButton('New visit');
  await fillField('Name', 'Tomás Silva');
  await fillField('Unit or resident', '1204');
  return app;
}

async function requestParking(plate = 'GHXW21') {
  await pressControl('switch', 'Needs parking');
  await fillField('Licence plate', plate);
}

it('defaults to two hours from now', async () => {
  const {server} = await renderFilledForm();

  await pressButton('Save');

  expect(server.listBodies('POST /visits')).toMatchObject([
    {startAt: '2027-03-01T15:00:00.000Z', endAt: '2027-03-01T17:00:00.000Z'},
  ]);
});

it('requires a name', async () => {
  await renderFilledForm();
  await fillField('Name', '  ');

  await pressButton('Save');

  expect(screen.getByRole('alert')).toHaveTextContent('Enter the visitor’s name.');
});

it('rejects a name of only invisible characters', async () => {
  await renderFilledForm();
  await fillField('Name', '\u200b\u200e');

  await pressButton('Save');

  expect(screen.getByRole('alert')).toHaveTextContent('Enter the visitor’s name.');
});

it('accepts a plate pasted with direction marks', async () => {
  const {server} = await renderFilledForm();
  await requestParking('\u202aGHXW21\u202c');

  await pressButton('Save');

  expect(server.listBodies('POST /visits')).toMatchObject([{plate: 'GHXW21'}]);
});

it('collapses the white space of a pasted name', async () => {
  const {server} = await renderFilledForm();
  await fillField('Name', ' Ana\u00a0\u00a0María\tSoto\n');

  await pressButton('Save');

  expect(server.listBodies('POST /visits')).toMatchObject([{visitorName: 'Ana María Soto'}]);
});

it('selects a unit that was typed before the units loaded', async () => {
  const server = new InMemoryServer();
  const page = {body: {results: [buildUnit({label: '803'})], next: null}};
  server.setReply('GET /units', buildDelayedReply(page, 1000));
  await renderApp({server});
  await pressButton('New visit');
  await fillField('Name', 'Tomás Silva');
  await fillField('Unit or resident', '803');

  await advanceTime(1000);
  await pressButton('Save');

  expect(server.listBodies('POST /visits')).toMatchObject([{unitId: 'unit-803'}]);
});

it('requires a valid plate for parking', async () => {
  await renderFilledForm();
  await requestParking('A-1');

  await pressButton('Save');

  expect(screen.getByRole('alert')).toHaveTextContent('Enter 4 to 10 letters and digits.');
});

it.each([
  ['2027-03-01T12:00', 'The end must be after the start.'],
  ['2027-03-02T12:01', 'A visit can last 24 hours at most.'],
])('rejects the end time %s', async (endTime, expectedMessage) => {
  await renderFilledForm();

  await pressButton(/^Until/);
  await fillField('Date and time', endTime);

  expect(screen.getByRole('alert')).toHaveTextContent(expectedMessage);
});

it('does not offer entry for a visit that starts later', async () => {
  await renderFilledForm();

  await pressButton(/^From/);
  await fillField('Date and time', '2027-03-01T18:00');

  expect(screen.queryByRole('button', {name: 'Save and mark entry'})).toBeNull();
});

it.each([
  ['no_space', 'No free space'],
  ['time_mismatch', 'Times do not fit'],
  ['unconfirmed', 'Could not confirm parking'],
])('warns about %s', async (parkingIssue, expectedTitle) => {
  const {server} = await renderFilledForm();
  server.setReply('POST /visits', buildErrorReply(409, 'parking_conflict', {parkingIssue}));
  await requestParking();

  await pressButton('Save');

  expect(screen.getByRole('heading', {name: expectedTitle})).toBeOnTheScreen();
});

it('repeats the same visit with the accepted parking issue', async () => {
  const {server} = await renderFilledForm();
  server.setReply(
    'POST /visits',
    buildErrorReply(409, 'parking_conflict', {parkingIssue: 'no_space'}),
  );
  await requestParking();
  await pressButton('Save');

  await pressButton('Save without parking');

  const [firstBody, secondBody] = server.listBodies('POST /visits');
  expect(secondBody).toMatchObject({id: firstBody?.id, acceptedParkingIssue: 'no_space'});
});

it('shows parking as unconfirmed for a visit saved offline', async () => {
  await disconnectServer(await renderFilledForm());
  await requestParking();

  await pressButton('Save');
  await pressButton('Save without parking');

  expect(screen.getByText('Unconfirmed')).toBeOnTheScreen();
});

describe('after a visit with parking gets no response', () => {
  async function renderUnconfirmedAttempt() {
    const app = await renderFilledForm();
    app.server.setReply('POST /visits', 'timeout');
    await requestParking();
    await pressButton('Save');
    await disconnectServer(app);
    acceptWrites(app.server);
    return app;
  }

  it('sends a later correction as an edit', async () => {
    const app = await renderUnconfirmedAttempt();
    await pressButton('Cancel');
    await fillField('Name', 'Tomás Soto');
    await pressButton('Save');
    await pressButton('Save without parking');

    await reconnectServer(app);

    expect(app.server.listBodies('PATCH /visits/:id')).toMatchObject([{visitorName: 'Tomás Soto'}]);
  });

  it('sends no edit for unchanged values', async () => {
    const app = await renderUnconfirmedAttempt();
    await pressButton('Save without parking');

    await reconnectServer(app);

    expect(listSentWrites(app)).toEqual(['POST /visits', 'POST /visits']);
  });

  it('enqueues the write as sent, because the server may hold it', async () => {
    const {store} = await renderUnconfirmedAttempt();

    await pressButton('Save without parking');

    expect(selectQueueEntries(store.getState())).toMatchObject([{wasSent: true}]);
  });
});

it('shows an error beside the field that the server rejected', async () => {
  const {server} = await renderFilledForm();
  server.setReply(
    'POST /visits',
    buildErrorReply(400, 'validation_failed', {fields: {unitId: ['Invalid.']}}),
  );

  await pressButton('Save');

  expect(screen.getByRole('alert')).toHaveTextContent('Check this field.');
});

it('asks before discarding typed input', async () => {
  await renderFilledForm();

  await pressButton('Back');

  expect(screen.getByRole('heading', {name: 'Discard what you typed?'})).toBeOnTheScreen();
});

it('leaves the form after Discard', async () => {
  await renderFilledForm();
  await pressButton('Back');

  await pressButton('Discard');

  expect(screen.queryByRole('heading', {name: 'New visit'})).toBeNull();
});

it('shows the failure of a save during which Back was pressed', async () => {
  const {server} = await renderFilledForm();
  const conflict = buildErrorReply(409, 'parking_conflict', {parkingIssue: 'no_space'});
  server.setReply('POST /visits', buildDelayedReply(conflict, 1000));
  await requestParking();
  await pressButton('Save');

  await pressButton('Back');
  await advanceTime(1000);

  expect(screen.getByRole('heading', {name: 'No free space'})).toBeOnTheScreen();
});

it('keeps a screen that a notification opened during the save', async () => {
  const {server} = await renderFilledForm();
  server.setReply('POST /visits', buildDelayedReply({body: buildVisit()}, 1000));
  await pressButton('Save');

  await openScreen('IncidentDetail', {incidentId: 'incident-1'});
  await advanceTime(1000);

  expect(screen.getByRole('heading', {name: 'Incident'})).toBeOnTheScreen();
});
