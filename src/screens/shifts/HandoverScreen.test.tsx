import {screen} from '@testing-library/react-native';
import {Share} from 'react-native';

import {buildVisit} from '../../../test/factories';
import {buildAccessPoint} from '../../../test/factories/access';
import {buildIncident} from '../../../test/factories/alerts';
import {buildCamera} from '../../../test/factories/cameras';
import {buildPackage} from '../../../test/factories/packages';
import {
  buildConfirmedShiftNote,
  buildIntercom,
  buildShiftNote,
} from '../../../test/factories/shifts';
import {buildErrorReply, InMemoryServer} from '../../../test/InMemoryServer';
import {fillField, openScreen, pressButton, renderApp} from '../../../test/renderApp';
import {disconnectServer, type StoreOptions} from '../../../test/startStore';

async function renderHandover(rows?: StoreOptions['rows']) {
  const app = await renderApp({rows});
  await openScreen('Handover');
  return app;
}

async function typeNote(text: string) {
  await pressButton('Leave a note');
  await fillField('Note for the next shift', text);
}

it.each([
  ['Visitors inside: 1', {visits: [buildVisit({state: 'inside'}), buildVisit()]}],
  ['Open incidents: 2', {incidents: [buildIncident(), buildIncident({state: 'acknowledged'})]}],
  ['Pending packages: 1', {packages: [buildPackage(), buildPackage({state: 'delivered'})]}],
  [
    'Devices offline: 3',
    {
      'access-points': [buildAccessPoint({online: false}), buildAccessPoint()],
      cameras: [buildCamera({online: false}), buildCamera()],
      intercoms: [buildIntercom({online: false}), buildIntercom()],
    },
  ],
])('counts %s', async (label, rows) => {
  await renderHandover(rows);

  expect(screen.getByLabelText(label)).toBeOnTheScreen();
});

it('shows no counts when a list cannot be loaded', async () => {
  const server = new InMemoryServer();
  server.setReply('GET /incidents', buildErrorReply(500, 'server_error'));
  await renderApp({server});

  await openScreen('Handover');

  expect(screen.getByText('Could not load this')).toBeOnTheScreen();
  expect(screen.queryByLabelText('Open incidents: 0')).toBeNull();
});

it('shares the evacuation list while offline', async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({action: 'sharedAction'});
  await disconnectServer(await renderHandover({visits: [buildVisit({state: 'inside'})]}));

  await pressButton('Share evacuation list');

  expect(share.mock.calls[0]?.[0].message).toContain('1. Mateo Díaz · Unit 1204');
});

it('reveals notes beyond the latest two on request', async () => {
  const oldestNote = buildConfirmedShiftNote({text: 'Oldest', createdAt: '2027-02-27T15:00:00Z'});
  await renderHandover({
    'shift-notes': [oldestNote, buildConfirmedShiftNote(), buildConfirmedShiftNote()],
  });
  expect(screen.queryByText('Oldest')).toBeNull();

  await pressButton('Show earlier notes');

  expect(screen.getByText('Oldest')).toBeOnTheScreen();
});

it('lists a saved note', async () => {
  const {server} = await renderHandover();
  const note = buildShiftNote({authorId: 'user', text: 'Keys are in the drawer.'});
  server.setReply('POST /shift-notes', {body: note});
  server.rowsByResource['shift-notes'] = [note];
  await typeNote('Keys are in the drawer.');

  await pressButton('Save note');

  expect(screen.getByText('Keys are in the drawer.')).toBeOnTheScreen();
});

it('refuses a blank note', async () => {
  await renderHandover();
  await typeNote('  ');

  await pressButton('Save note');

  expect(screen.getByText('Write the note.')).toBeOnTheScreen();
});

it('keeps the draft when the sheet is closed', async () => {
  await renderHandover();
  await typeNote('Keys');

  await pressButton('Close');
  await pressButton('Leave a note');

  expect(screen.getByLabelText('Note for the next shift')).toHaveDisplayValue('Keys');
});

it('reuses the note id after a timeout', async () => {
  const {server} = await renderHandover();
  server.setReply('POST /shift-notes', buildErrorReply(504, 'server_error'));
  await typeNote('Keys');

  await pressButton('Save note');
  await pressButton('Save note');

  const [firstBody, secondBody] = server.listBodies('POST /shift-notes');
  expect(secondBody).toEqual({id: firstBody?.id, text: 'Keys'});
});

it('sends an edited note with a new id after a timeout', async () => {
  const {server} = await renderHandover();
  server.setReply('POST /shift-notes', buildErrorReply(504, 'server_error'));
  await typeNote('Keys');
  await pressButton('Save note');

  await fillField('Note for the next shift', 'Keys and radio');
  await pressButton('Save note');

  expect(new Set(server.listBodies('POST /shift-notes').map(({id}) => id)).size).toBe(2);
});
