import {fireEvent, screen} from '@testing-library/react-native';

import {buildAccessEvent, buildAccessPoint} from '../../../test/factories/access';
import {openScreen, pressButton, renderApp} from '../../../test/renderApp';
import {
  advanceTime,
  disconnectServer,
  flushUpdates,
  type StoreOptions,
} from '../../../test/startStore';

const OPEN_ROUTE = 'POST /access-points/:id/open';
const DOOR = buildAccessPoint();

async function renderAccess(rows: StoreOptions['rows'] = {}) {
  const app = await renderApp({rows: {'access-points': [DOOR], ...rows}});
  await openScreen('Home', {screen: 'Access'});
  return app;
}

async function confirmOpening() {
  await pressButton('Open Main entrance');
  await pressButton('Open now');
}

describe('doors', () => {
  it('disables Open for an offline door', async () => {
    await renderAccess({'access-points': [buildAccessPoint({online: false})]});

    expect(screen.getByRole('button', {name: 'Open Main entrance'})).toBeDisabled();
  });

  it('shows when a door went offline', async () => {
    const {socket} = await renderAccess();

    const offlineSince = '2027-03-01T14:05:00Z';
    await socket.receiveEvent('access_point_updated', {...DOOR, online: false, offlineSince});

    expect(screen.getByText('Offline since 11:05')).toBeOnTheScreen();
  });

  it('removes a deactivated door', async () => {
    const {socket} = await renderAccess();

    await socket.receiveEvent('access_point_updated', {...DOOR, active: false});

    expect(screen.queryByText('Main entrance')).toBeNull();
  });

  it('lists the stored doors after a restart without a connection', async () => {
    const {services, server} = await renderAccess();
    await advanceTime(1_000);
    screen.unmount();
    server.isReachable = false;

    await renderApp({services, server, profile: null});
    await openScreen('Home', {screen: 'Access'});

    expect(screen.getByText('Main entrance')).toBeOnTheScreen();
  });
});

describe('Open', () => {
  it('sends nothing when the confirmation is cancelled', async () => {
    const {server} = await renderAccess();

    await pressButton('Open Main entrance');
    await pressButton('Cancel');

    expect(server.listBodies(OPEN_ROUTE)).toEqual([]);
  });

  it('is busy while the command is pending', async () => {
    const {server} = await renderAccess();
    server.setReply(OPEN_ROUTE, () => new Promise(() => {}));

    await confirmOpening();

    expect(screen.getByRole('button', {name: 'Open Main entrance'})).toBeBusy();
  });

  it.each([
    [{result: 'ok'}, 'Main entrance opened'],
    [
      {result: 'failed', failureReason: 'refused'},
      'Main entrance did not open. Its controller refused the request.',
    ],
    [
      {result: 'failed', failureReason: 'timeout'},
      'Main entrance did not confirm. It may have opened: check it.',
    ],
    [
      {result: 'failed', failureReason: 'unconfirmed'},
      'Main entrance did not confirm. It may have opened: check it.',
    ],
  ])('reports the result %j in a toast', async (body, expectedMessage) => {
    const {server} = await renderAccess();
    server.setReply(OPEN_ROUTE, {body});

    await confirmOpening();

    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
  });

  it('answers "Needs connection" on the first tap while offline', async () => {
    await disconnectServer(await renderAccess());

    await pressButton('Open Main entrance');

    expect(screen.getByText('Needs connection')).toBeOnTheScreen();
  });
});

describe('history', () => {
  it('shows what happened, where, by whom and when', async () => {
    await renderAccess({'access-events': [buildAccessEvent({actorName: 'Diego Soto'})]});

    expect(screen.getByRole('button', {name: /Opened remotely/})).toHaveTextContent(
      /Main entrance · Diego Soto12:00$/,
    );
  });

  it('adds an event from the socket', async () => {
    const {socket} = await renderAccess();

    await socket.receiveEvent('access_event', buildAccessEvent({kind: 'denied'}));

    expect(screen.getByText('Access denied')).toBeOnTheScreen();
  });

  it('loads the next page at the end of the list', async () => {
    const {server} = await renderApp();
    const pagesByCursor: Record<string, object> = {
      first: {results: [buildAccessEvent()], next: 'second'},
      second: {results: [buildAccessEvent({kind: 'denied'})], next: null},
    };
    server.setReply('GET /access-events', ({params: {cursor = 'first'}}) => ({
      body: pagesByCursor[String(cursor)],
    }));
    await openScreen('Home', {screen: 'Access'});

    fireEvent(screen.getByText('Opened remotely'), 'endReached');
    await flushUpdates();

    expect(screen.getByText('Access denied')).toBeOnTheScreen();
  });

  it('explains a failed opening in its detail, also offline', async () => {
    const event = buildAccessEvent({result: 'failed', failureReason: 'unreachable'});
    await disconnectServer(await renderAccess({'access-events': [event]}));

    await pressButton(/Opening failed/);

    expect(screen.getByText('Its controller could not be reached.')).toBeOnTheScreen();
  });
});
