import {screen} from '@testing-library/react-native';

import {buildVisit, NOW} from '../../../test/factories';
import {buildDelayedReply, buildErrorReply} from '../../../test/InMemoryServer';
import {fillField, pressButton, renderApp} from '../../../test/renderApp';
import {advanceTime, disconnectServer} from '../../../test/startStore';
import type {Visit} from '../../api/generated';

function renderWithPass(fields: Partial<Visit> = {}) {
  return renderApp({rows: {visits: [buildVisit({passCode: 'C4F7HK', ...fields})]}});
}

async function scanBarcode(text = 'LINTEL:C4F7HK') {
  await pressButton('Scan pass');
  await fillField('Barcode text', text);
}

it.each<[string, Partial<Visit>]>([
  ['Valid pass', {}],
  ['Too early. This pass starts Today 13:00.', {startAt: '2027-03-01T16:00Z'}],
  [
    'Expired. This pass ended Today 11:00.',
    {startAt: '2027-03-01T13:00Z', endAt: '2027-03-01T14:00Z'},
  ],
  ['This pass was cancelled.', {state: 'cancelled'}],
  ['Already used. The visitor entered Today 12:00.', {state: 'inside', enteredAt: NOW}],
])('says "%s"', async (expectedMessage, fields) => {
  await renderWithPass(fields);

  await scanBarcode();

  expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
});

it('accepts a typed code when the camera is refused', async () => {
  const {services} = await renderWithPass();
  services.mediaPermissions.statuses.camera = 'blocked';
  await pressButton('Scan pass');

  await fillField('Pass code', 'c4f-7hk');

  expect(screen.getByText('Valid pass')).toBeOnTheScreen();
});

it('says that an unknown code has no pass', async () => {
  await renderApp();

  await scanBarcode();

  expect(screen.getByText('No such pass')).toBeOnTheScreen();
});

it('keeps scanning after a barcode that is not a pass', async () => {
  await renderWithPass();
  await scanBarcode('https://example.com');

  await fillField('Barcode text', 'LINTEL:C4F7HK');

  expect(screen.getByText('Valid pass')).toBeOnTheScreen();
});

it('marks entry for a cached pass offline', async () => {
  await disconnectServer(await renderWithPass());
  await scanBarcode();

  await pressButton('Mark entry');

  expect(screen.getByRole('button', {name: 'Mark exit'})).toBeOnTheScreen();
});

it('stays on Visits when the entry is confirmed after Back', async () => {
  const {server} = await renderWithPass();
  const reply = {body: buildVisit({state: 'inside'})};
  server.setReply('POST /visits/:id/entry', buildDelayedReply(reply, 1000));
  await scanBarcode();
  await pressButton('Mark entry');

  await pressButton('Back');
  await advanceTime(1000);

  expect(screen.getByRole('button', {name: 'New visit'})).toBeOnTheScreen();
});

it('keeps the next pass on screen when an earlier entry completes', async () => {
  const visit = buildVisit({passCode: 'C4F7HK'});
  const {server} = await renderApp({rows: {visits: [visit, buildVisit({passCode: 'W9X3MP'})]}});
  const reply = {body: {...visit, state: 'inside'}};
  server.setReply('POST /visits/:id/entry', buildDelayedReply(reply, 1000));
  await scanBarcode();
  await pressButton('Mark entry');

  await pressButton(/^Scan another/);
  await fillField('Barcode text', 'LINTEL:W9X3MP');
  await advanceTime(1000);

  expect(screen.getByText('Valid pass')).toBeOnTheScreen();
});

it('warns of a deny list match that arrives after Back', async () => {
  const {server} = await renderWithPass();
  const reply = buildErrorReply(409, 'deny_list_match', {denyListReasons: ['Court order']});
  server.setReply('POST /visits/:id/entry', buildDelayedReply(reply, 1000));
  await scanBarcode();
  await pressButton('Mark entry');

  await pressButton('Back');
  await advanceTime(1000);

  expect(screen.getByText('This visitor is on the deny list.')).toBeOnTheScreen();
});
