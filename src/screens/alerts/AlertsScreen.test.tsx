import {screen} from '@testing-library/react-native';

import {buildAccessEvent} from '../../../test/factories/access';
import {buildAlert, buildIncident} from '../../../test/factories/alerts';
import {openScreen, pressButton, pressControl, renderApp} from '../../../test/renderApp';
import {
  advanceTime,
  disconnectServer,
  type StoreOptions,
  type TestApp,
} from '../../../test/startStore';

const INCIDENT = buildIncident();

async function renderAlerts(rows: StoreOptions['rows'] = {}) {
  const app = await renderApp({rows});
  await openScreen('Home', {screen: 'Alerts'});
  return app;
}

async function restartApp({services, server}: TestApp) {
  screen.unmount();
  await renderApp({services, server, profile: null});
  await openScreen('Home', {screen: 'Alerts'});
}

describe('incidents', () => {
  it('counts an incident from the socket on the tab', async () => {
    const {socket} = await renderApp();

    await socket.receiveEvent('incident', INCIDENT);

    expect(screen.getByLabelText('Alerts, 1 unresolved incident')).toBeOnTheScreen();
  });

  it('polls every 30 s while another tab is selected', async () => {
    const {server} = await renderApp();
    server.rowsByResource.incidents = [INCIDENT];

    await advanceTime(30_000);

    expect(screen.getByLabelText('Alerts, 1 unresolved incident')).toBeOnTheScreen();
  });

  it('lists an open incident before a newer acknowledged one', async () => {
    const newerIncident = buildIncident({state: 'acknowledged', at: '2027-03-01T15:30:00Z'});
    await renderAlerts({incidents: [newerIncident, INCIDENT]});

    expect(screen.getAllByText(/^(Open|Acknowledged)$/)[0]).toHaveTextContent('Open');
  });

  it('acknowledges an incident from its card', async () => {
    const {server} = await renderAlerts({incidents: [INCIDENT]});

    await pressButton(/^Acknowledge: Door forced open/);

    expect(server.listBodies(`POST /incidents/${INCIDENT.id}/acknowledge`)).toHaveLength(1);
  });

  it('answers "Needs connection" to Acknowledge while offline', async () => {
    await disconnectServer(await renderAlerts({incidents: [INCIDENT]}));

    await pressButton(/^Acknowledge: Door forced open/);

    expect(screen.getByText('Needs connection')).toBeOnTheScreen();
  });

  it('removes an incident that another user resolved', async () => {
    const {socket} = await renderAlerts({incidents: [INCIDENT]});

    await socket.receiveEvent('incident_updated', {...INCIDENT, state: 'resolved'});

    expect(screen.queryByText('Needs attention')).toBeNull();
  });

  it('lists the stored incidents after a restart without a connection', async () => {
    const app = await renderAlerts({incidents: [INCIDENT]});
    await advanceTime(1_000);
    app.server.isReachable = false;

    await restartApp(app);

    expect(screen.getByText('Door forced open')).toBeOnTheScreen();
  });

  it('adds a resolved incident to the Incidents filter', async () => {
    const {socket} = await renderAlerts();
    await pressControl('radio', 'Incidents');

    await socket.receiveEvent('incident_updated', {...INCIDENT, state: 'resolved'});

    expect(screen.getByText('Resolved incidents')).toBeOnTheScreen();
  });
});

describe('feed', () => {
  it('opens the subject of a tapped alert', async () => {
    const event = buildAccessEvent({kind: 'denied'});
    await renderAlerts({alerts: [buildAlert({subjectId: event.id})], 'access-events': [event]});

    await pressButton(/Access denied/);

    expect(screen.getByRole('heading', {name: 'Access denied'})).toBeOnTheScreen();
  });

  it('marks an alert from the socket as unread', async () => {
    const {socket} = await renderAlerts();

    await socket.receiveEvent('alert', buildAlert());

    expect(screen.getByLabelText('Unread')).toBeOnTheScreen();
  });

  it('does not mark the user’s own action as unread', async () => {
    await renderAlerts({alerts: [buildAlert({kind: 'remote_open', actorId: 'user'})]});

    expect(screen.queryByLabelText('Unread')).toBeNull();
  });

  it('marks the alerts as read when another tab is selected', async () => {
    await renderAlerts({alerts: [buildAlert()]});

    await openScreen('Home', {screen: 'Visits'});
    await openScreen('Home', {screen: 'Alerts'});

    expect(screen.queryByLabelText('Unread')).toBeNull();
  });

  it('keeps an alert unread that arrived while another tab was selected', async () => {
    const {socket} = await renderAlerts();
    await openScreen('Home', {screen: 'Visits'});

    await socket.receiveEvent('alert', buildAlert());
    await openScreen('Home', {screen: 'Alerts'});

    expect(screen.getByLabelText('Unread')).toBeOnTheScreen();
  });

  it('keeps the alerts read after a restart', async () => {
    await restartApp(await renderAlerts({alerts: [buildAlert()]}));

    expect(screen.getByText('Access denied')).toBeOnTheScreen();
    expect(screen.queryByLabelText('Unread')).toBeNull();
  });
});
