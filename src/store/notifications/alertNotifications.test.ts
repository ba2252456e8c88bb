import {screen} from '@testing-library/react-native';

import {setAppState} from '../../../test/appState';
import {buildAlert} from '../../../test/factories/alerts';
import {renderApp} from '../../../test/renderApp';
import {
  disconnectServer,
  reconnectServer,
  restartStore,
  startStore,
} from '../../../test/startStore';

const BEFORE_SIGN_IN = '2027-03-01T14:59:00.000Z';
const AFTER_SIGN_IN = '2027-03-01T15:01:00.000Z';

async function startInBackground() {
  const app = await startStore();
  await setAppState('background');
  return {...app, pushService: app.services.pushService};
}

it('notifies of an alert in the background', async () => {
  const {pushService, socket} = await startInBackground();

  await socket.receiveEvent('alert', buildAlert({kind: 'forced', location: 'Pool gate'}));

  expect(pushService.listNotifications()).toMatchObject([
    {title: 'Door forced open', body: 'Pool gate'},
  ]);
});

it('notifies of an audible alert in the foreground', async () => {
  const {services, socket} = await startStore();

  await socket.receiveEvent('alert', buildAlert({isAudible: true}));

  expect(services.pushService.listNotifications()).toMatchObject([{isAudible: true}]);
});

it('skips a silent alert in the foreground', async () => {
  const {services, socket} = await startStore();

  await socket.receiveEvent('alert', buildAlert({isAudible: false}));

  expect(services.pushService.listNotifications()).toEqual([]);
});

it('skips the action of the signed-in user', async () => {
  const {pushService, socket} = await startInBackground();

  await socket.receiveEvent('alert', buildAlert({actorId: 'user', isAudible: true}));

  expect(pushService.listNotifications()).toEqual([]);
});

it('displays an alert that is delivered twice once', async () => {
  const {pushService, socket} = await startInBackground();
  const alert = buildAlert();

  await socket.receiveEvent('alert', alert);
  await socket.receiveEvent('alert', alert);

  expect(pushService.listNotifications()).toHaveLength(1);
});

it('keeps an audible notification and the last ten silent ones', async () => {
  const {pushService} = await startInBackground();
  const alerts = [buildAlert({isAudible: true}), ...Array.from({length: 60}, () => buildAlert())];

  alerts.forEach(alert => pushService.emitMessage({type: 'alert', alert}));

  expect(pushService.listNotifications()).toHaveLength(11);
});

describe('after a reconnect', () => {
  it('notifies of an alert that was raised during the disconnection', async () => {
    const app = await startInBackground();
    await disconnectServer(app);
    app.server.rowsByResource.alerts = [buildAlert({at: AFTER_SIGN_IN})];

    await reconnectServer(app);

    expect(app.pushService.listNotifications()).toHaveLength(1);
  });

  it('skips an alert that was already delivered', async () => {
    const app = await startInBackground();
    const alert = buildAlert({at: AFTER_SIGN_IN});
    await app.socket.receiveEvent('alert', alert);
    app.server.rowsByResource.alerts = [alert];

    await reconnectServer(app);

    expect(app.pushService.listNotifications()).toHaveLength(1);
  });

  it('skips an alert from before the sign-in', async () => {
    const app = await startInBackground();
    app.server.rowsByResource.alerts = [buildAlert({at: BEFORE_SIGN_IN})];

    await reconnectServer(app);

    expect(app.pushService.listNotifications()).toEqual([]);
  });

  it('notifies of an alert that was raised while the app was not running', async () => {
    const app = await startInBackground();
    app.server.rowsByResource.alerts = [buildAlert({at: AFTER_SIGN_IN})];
    jest.setSystemTime(new Date('2027-03-01T16:00:00.000Z'));

    await reconnectServer(await restartStore(app));

    expect(app.pushService.listNotifications()).toHaveLength(1);
  });
});

it('summarizes missed calls and alerts on return to the app', async () => {
  const {server} = await renderApp();
  await setAppState('background');
  server.rowsByResource.alerts = [
    buildAlert({kind: 'missed_call', at: AFTER_SIGN_IN}),
    buildAlert({kind: 'missed_call', at: AFTER_SIGN_IN}),
    buildAlert({kind: 'forced', isAudible: true, at: AFTER_SIGN_IN}),
  ];

  await setAppState('active');

  expect(
    screen.getByText('While you were away: 2 missed calls · 1 security alert. See Alerts.'),
  ).toBeOnTheScreen();
});
