import {screen} from '@testing-library/react-native';

import {buildPackage} from '../../../test/factories/packages';
import {capturePhoto} from '../../../test/fakes/FakePhotoCamera';
import {buildErrorReply, InMemoryServer} from '../../../test/InMemoryServer';
import {acceptWrites} from '../../../test/queue';
import {fillField, openScreen, pressButton, renderApp} from '../../../test/renderApp';
import {disconnectServer, startStore, type StoreOptions} from '../../../test/startStore';

async function openNewPackage(options?: StoreOptions) {
  const app = await renderApp(options);
  acceptWrites(app.server);
  await openScreen('Home', {screen: 'Packages'});
  await pressButton('New package');
  return app;
}

async function addPhoto() {
  await pressButton('Add a photo');
  await pressButton('Take photo');
}

it('requires a unit', async () => {
  await openNewPackage();

  await pressButton('Save');

  expect(screen.getByText('Choose the unit.')).toBeOnTheScreen();
});

it('keeps only the carrier after Save and add another', async () => {
  const {server} = await openNewPackage();
  await fillField('Unit or resident', '1204');
  await fillField('Carrier', 'DHL');
  await fillField('Description (optional)', 'Small box');

  await pressButton('Save and add another');
  await fillField('Unit or resident', '1204');
  await pressButton('Save');

  const [first, second] = server.listBodies('POST /packages');
  expect(second).toMatchObject({carrier: 'DHL', description: ''});
  expect(second?.id).not.toBe(first?.id);
});

it('keeps the input when the server rejects the package', async () => {
  const {server} = await openNewPackage();
  server.setReply('POST /packages', buildErrorReply(400, 'validation_failed'));
  await fillField('Unit or resident', '1204');

  await pressButton('Save');

  expect(screen.getByText('Some details were not accepted.')).toBeOnTheScreen();
  expect(screen.getByLabelText('Unit or resident')).toHaveDisplayValue('1204');
});

it('lists a package that was saved offline as not sent', async () => {
  await disconnectServer(await openNewPackage());
  await fillField('Unit or resident', '1204');

  await pressButton('Save');

  expect(screen.getByRole('button', {name: /Unit 1204/})).toHaveTextContent(/Not sent yet/);
});

it('offers the recent carriers after an offline cold start', async () => {
  const server = new InMemoryServer();
  server.setReply('GET /packages/carriers', {body: {carriers: ['Starken']}});
  const {services} = await startStore({server});
  server.isReachable = false;
  jest.clearAllTimers();

  await openNewPackage({server, services, profile: null});

  expect(screen.getByRole('radio', {name: 'Starken'})).toBeOnTheScreen();
});

it.each([
  ['replaces the carrier for an unambiguous', '1Z999AA10123456784', 'UPS'],
  ['keeps the carrier for an ambiguous', '123456789012', 'Starken'],
])('%s barcode', async (_name, barcode, expectedCarrier) => {
  await openNewPackage();
  await fillField('Carrier', 'Starken');

  await pressButton('Scan the label');
  await fillField('Barcode text', barcode);

  expect(screen.getByLabelText('Tracking number (optional)')).toHaveDisplayValue(barcode);
  expect(screen.getByLabelText('Carrier')).toHaveDisplayValue(expectedCarrier);
});

it('warns about a tracking number that is already pending', async () => {
  await openNewPackage({rows: {packages: [buildPackage({trackingNumber: 'AB123456'})]}});

  await fillField('Tracking number (optional)', 'ab 123456');

  expect(screen.getByText(/already waiting for unit 1204/)).toBeOnTheScreen();
});

it('opens the system settings when the camera permission is blocked', async () => {
  const {services} = await openNewPackage();
  services.mediaPermissions.statuses.camera = 'blocked';

  await pressButton('Add a photo');
  await pressButton('Open settings');

  expect(services.mediaPermissions.openSystemSettings).toHaveBeenCalled();
});

it('reports a failed capture', async () => {
  await openNewPackage();
  capturePhoto.mockRejectedValueOnce(new Error('Session is not running.'));

  await addPhoto();

  expect(screen.getByText(/did not take the photo/)).toBeOnTheScreen();
});

it('warns when the photo cannot be stored', async () => {
  const {services} = await openNewPackage();
  jest.spyOn(services.photoStorage, 'savePhoto').mockRejectedValue(new Error('ENOSPC'));
  await fillField('Unit or resident', '1204');
  await addPhoto();

  await pressButton('Save');

  expect(screen.getByText(/The package is saved, but its photo is not/)).toBeOnTheScreen();
});
