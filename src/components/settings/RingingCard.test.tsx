import {screen} from '@testing-library/react-native';

import {pressButton, pressControl, renderApp} from '../../../test/renderApp';
import {disconnectServer} from '../../../test/startStore';

it('asks the user to lock the phone once the server accepts a test ring', async () => {
  const {server} = await renderApp();
  server.setReply('POST /push/test-ring', {status: 202});
  await pressButton('Settings');

  await pressButton('Test ring');

  expect(screen.getByText('Lock the phone now. It rings in 10 seconds.')).toBeOnTheScreen();
});

it('refuses a test ring offline', async () => {
  await disconnectServer(await renderApp());
  await pressButton('Settings');

  await pressButton('Test ring');

  expect(screen.getByText('Needs connection')).toBeOnTheScreen();
});

it('lets the screen turn off by default', async () => {
  const {services} = await renderApp();

  expect(services.deviceSettings.isScreenKeptOn).toBe(false);
});

it('keeps the screen on when the switch is on', async () => {
  const {services} = await renderApp();
  await pressButton('Settings');

  await pressControl('switch', 'Keep screen on');

  expect(services.deviceSettings.isScreenKeptOn).toBe(true);
});

it('says that an iPhone rings only in the foreground', async () => {
  const {services} = await renderApp();
  services.pushService.deliversInBackground = false;

  await pressButton('Settings');

  expect(screen.getByText(/rings only while Lintel is open/)).toBeOnTheScreen();
});
