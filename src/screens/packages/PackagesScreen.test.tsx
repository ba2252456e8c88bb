import {screen} from '@testing-library/react-native';

import {buildUnit} from '../../../test/factories';
import {buildDeliveredPackage, buildPackage} from '../../../test/factories/packages';
import {handOverPackage} from '../../../test/queue';
import {fillField, openScreen, pressButton, pressControl, renderApp} from '../../../test/renderApp';
import {
  advanceTime,
  disconnectServer,
  flushUpdates,
  startStore,
  type StoreOptions,
} from '../../../test/startStore';

const units = [
  buildUnit({label: '120', residents: [{id: 'resident', name: 'Lucía Peña', phone: ''}]}),
  buildUnit({label: '1204'}),
];
const packages = [
  buildPackage({id: 'p1', unitLabel: '120', trackingNumber: 'TBA123456789012'}),
  buildPackage({id: 'p2', unitLabel: '1204', receivedAt: '2027-03-01T14:00:00.000Z'}),
];

async function openPackages(options: StoreOptions = {rows: {units, packages}}) {
  const app = await renderApp(options);
  await openScreen('Home', {screen: 'Packages'});
  return app;
}

function listTitles() {
  return screen.queryAllByText(/^Unit \d+$/).map(title => title.props.children);
}

it('offers to register a package when none is pending', async () => {
  await openPackages({});

  expect(screen.getByRole('button', {name: 'Register a package'})).toBeOnTheScreen();
});

it.each([
  ['an exact unit label', '120'],
  ['a resident’s name without accents', 'pena lucia'],
  ['part of a tracking number', '456789'],
])('filters by %s', async (_name, search) => {
  await openPackages();

  await fillField('Unit or resident', search);

  expect(listTitles()).toEqual(['Unit 120']);
});

it('removes a package that another phone handed over', async () => {
  const {socket} = await openPackages();

  await socket.receiveEvent('package_updated', buildDeliveredPackage({id: 'p1'}));
  await flushUpdates();

  expect(listTitles()).toEqual(['Unit 1204']);
});

it('lists a delivered package with its receiver', async () => {
  await openPackages({rows: {packages: [buildDeliveredPackage()]}});

  await pressControl('radio', 'Delivered');

  expect(screen.getByText('Ana Soto · 12:00')).toBeOnTheScreen();
});

it('opens the pending package with the scanned tracking number', async () => {
  await openPackages();

  await pressButton('Find by barcode');
  await fillField('Barcode text', 'TBA123456789012');

  expect(screen.getByText('TBA123456789012')).toBeOnTheScreen();
});

it('searches the delivered packages for a scanned number that is not pending', async () => {
  const {server} = await openPackages();

  await pressButton('Find by barcode');
  await fillField('Barcode text', 'TBA000000000001');
  await advanceTime(300);
  await flushUpdates();

  expect(server.requests.at(-1)?.params).toMatchObject({
    state: 'delivered',
    search: 'TBA000000000001',
  });
});

it('applies queued writes to the cached packages after an offline cold start', async () => {
  const app = await startStore({rows: {units, packages}});
  await disconnectServer(app);
  await handOverPackage(app, 'p1');
  await advanceTime(1000);
  jest.clearAllTimers();

  await openPackages({services: app.services, server: app.server, profile: null});

  expect(listTitles()).toEqual(['Unit 1204']);
});
