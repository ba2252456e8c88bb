import {screen} from '@testing-library/react-native';

import {buildProfile} from '../../../test/factories';
import {pressButton, pressControl, renderApp} from '../../../test/renderApp';
import {disconnectServer} from '../../../test/startStore';

it('hides Site Setup from desk staff', async () => {
  await renderApp();

  await pressButton('Settings');

  expect(screen.queryByText('Site Setup')).toBeNull();
});

it('shows an administrator the Site Setup counts', async () => {
  const {server} = await renderApp({profile: buildProfile({role: 'admin'})});
  server.setReply('GET /sites/:id/setup', {
    body: {units: 120, parkingSpaces: 6, doors: 4, cameras: 5, intercoms: 2},
  });
  await pressButton('Settings');

  await pressButton(/Site Setup/);

  expect(screen.getByLabelText('Parking spaces: 6')).toBeOnTheScreen();
});

it('switches the language to Spanish', async () => {
  await renderApp();
  await pressButton('Settings');

  await pressControl('radio', 'Español');

  expect(screen.getByRole('heading', {name: 'Ajustes'})).toBeOnTheScreen();
});

it('warns before signing out offline', async () => {
  await disconnectServer(await renderApp());
  await pressButton('Settings');

  await pressButton('Sign out');

  expect(screen.getByText(/Nobody can sign in on this phone/)).toBeOnTheScreen();
});
