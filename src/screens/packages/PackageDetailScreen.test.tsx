import {fireEvent, screen} from '@testing-library/react-native';

import {buildPackage} from '../../../test/factories/packages';
import {buildErrorReply} from '../../../test/InMemoryServer';
import {acceptWrites, listSentWrites} from '../../../test/queue';
import {fillField, openScreen, pressButton, renderApp} from '../../../test/renderApp';
import {disconnectServer, flushUpdates} from '../../../test/startStore';

const packages = [
  buildPackage({id: 'p1'}),
  buildPackage({id: 'p2', carrier: 'UPS'}),
  buildPackage({id: 'p3', unitLabel: '803'}),
];

async function openPackage() {
  const app = await renderApp({rows: {packages}});
  acceptWrites(app.server);
  await openScreen('PackageDetail', {packageId: 'p1'});
  return app;
}

async function openHandOverSheet() {
  const app = await openPackage();
  await pressButton('Hand over');
  return app;
}

it('hands over all of the unit’s packages with one tap on a resident', async () => {
  const app = await openHandOverSheet();

  await pressButton('Hand over to Andrés Díaz');

  expect(listSentWrites(app)).toEqual([
    'POST /packages/p1/hand-over',
    'POST /packages/p2/hand-over',
  ]);
  expect(screen.getByText('Handed to Andrés Díaz')).toBeOnTheScreen();
});

it('omits a deselected package', async () => {
  const app = await openHandOverSheet();

  fireEvent.press(screen.getByRole('checkbox', {name: /UPS/}));
  await pressButton('Hand over to Andrés Díaz');

  expect(listSentWrites(app)).toEqual(['POST /packages/p1/hand-over']);
});

it('omits a package that arrives while the sheet is open', async () => {
  const app = await openHandOverSheet();

  await app.socket.receiveEvent('package_updated', buildPackage({id: 'p4'}));
  await flushUpdates();
  await pressButton('Hand over to Andrés Díaz');

  expect(listSentWrites(app)).toHaveLength(2);
});

it('requires the receiver’s name', async () => {
  await openHandOverSheet();

  await fillField('Receiver’s name', '  ');
  await pressButton('Hand over 2 packages');

  expect(screen.getByText('Enter the name of who is collecting.')).toBeOnTheScreen();
});

it('keeps only the rejected package in the sheet, with its reason', async () => {
  const {server} = await openHandOverSheet();
  server.setReply(
    'POST /packages/:id/hand-over',
    jest
      .fn()
      .mockReturnValueOnce(buildErrorReply(409, 'already_handed_over'))
      .mockReturnValueOnce({body: buildPackage({id: 'p2', state: 'delivered'})}),
  );

  await pressButton('Hand over to Andrés Díaz');

  expect(screen.getByRole('checkbox')).toHaveTextContent(/DHL.*already handed to someone else/);
});

it('shows an offline hand-over at once', async () => {
  await disconnectServer(await openHandOverSheet());

  await fillField('Receiver’s name', 'Ana Soto');
  await pressButton('Hand over 2 packages');

  expect(screen.getByText('Handed to Ana Soto')).toBeOnTheScreen();
});

it('adds a photo to a pending package', async () => {
  const app = await openPackage();

  await pressButton('Add a photo');
  await pressButton('Take photo');

  expect(listSentWrites(app)).toEqual(['PUT /packages/p1/photo']);
});
