import {act, screen} from '@testing-library/react-native';

import {buildIncident} from '../../../test/factories/alerts';
import {fillField, openScreen, pressButton, renderApp} from '../../../test/renderApp';
import {disconnectServer, flushUpdates} from '../../../test/startStore';

const RESOLVE_ROUTE = 'POST /incidents/:id/resolve';
const INCIDENT = buildIncident({
  state: 'acknowledged',
  acknowledgedByName: 'Diego Soto',
  acknowledgedAt: '2027-03-01T15:04:00Z',
  updatedAt: '2027-03-01T15:04:00Z',
});

async function renderIncident() {
  const app = await renderApp({rows: {incidents: [INCIDENT]}});
  await openScreen('IncidentDetail', {incidentId: INCIDENT.id});
  return app;
}

async function submitNote(note: string) {
  await pressButton('Resolve');
  await fillField('What was done', note);
  await pressButton('Mark resolved');
}

it('shows who acknowledged the incident and when', async () => {
  await renderIncident();

  expect(screen.getByText('Diego Soto')).toBeOnTheScreen();
  expect(screen.getByText('12:04')).toBeOnTheScreen();
});

it('follows a change by another user', async () => {
  const {socket} = await renderIncident();

  await socket.receiveEvent('incident_updated', {...INCIDENT, state: 'resolved'});

  expect(screen.getByRole('progressbar', {name: 'Status: Resolved'})).toBeOnTheScreen();
});

it('ignores an update that arrives out of order', async () => {
  const {socket} = await renderIncident();

  const updatedAt = '2027-03-01T15:01:00Z';
  await socket.receiveEvent('incident_updated', {...INCIDENT, state: 'open', updatedAt});

  expect(screen.getByRole('progressbar', {name: 'Status: Acknowledged'})).toBeOnTheScreen();
});

it('sends the resolution note', async () => {
  const {server} = await renderIncident();

  await submitNote('Latch repaired');

  expect(server.listBodies(RESOLVE_ROUTE)).toEqual([{note: 'Latch repaired'}]);
});

it('requires a note that is not blank', async () => {
  await renderIncident();

  await submitNote('  ');

  expect(screen.getByText('Write what was done before resolving.')).toBeOnTheScreen();
});

it('keeps the note when it cannot be sent', async () => {
  await disconnectServer(await renderIncident());

  await submitNote('Latch repaired');

  expect(screen.getByText('Needs connection')).toBeOnTheScreen();
  expect(screen.getByDisplayValue('Latch repaired')).toBeOnTheScreen();
});

it('asks before leaving with an unsent note', async () => {
  await renderIncident();
  await pressButton('Resolve');
  await fillField('What was done', 'Latch repaired');
  await pressButton('Close');

  await pressButton('Back');

  expect(screen.getByText('Discard what you typed?')).toBeOnTheScreen();
});

it('keeps the typed note while a notification shows another incident', async () => {
  const {services} = await renderIncident();
  await pressButton('Resolve');
  await fillField('What was done', 'Latch repaired');

  const subject = {subjectType: 'incident', subjectId: 'other-incident'} as const;
  await act(async () => services.pushService.pressNotification({action: 'open', subject}));
  await flushUpdates();
  await pressButton('Back');

  expect(screen.getByDisplayValue('Latch repaired')).toBeOnTheScreen();
});

describe('when another user resolves the incident first', () => {
  beforeEach(async () => {
    const {socket} = await renderIncident();
    await pressButton('Resolve');
    await fillField('What was done', 'Latch repaired');
    await socket.receiveEvent('incident_updated', {...INCIDENT, state: 'resolved'});
  });

  it('keeps the typed note on screen', () => {
    expect(screen.getByDisplayValue('Latch repaired')).toBeOnTheScreen();
  });

  it('explains that the note cannot be added', () => {
    expect(screen.getByText(/has just been resolved/)).toBeOnTheScreen();
  });
});
