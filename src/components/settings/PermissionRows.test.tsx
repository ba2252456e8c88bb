import {screen} from '@testing-library/react-native';

import {setAppState} from '../../../test/appState';
import {pressButton, renderApp} from '../../../test/renderApp';

it('warns that notifications are refused', async () => {
  const {services} = await renderApp();
  services.pushService.status = 'blocked';

  await pressButton('Settings');

  expect(screen.getByText(/This phone will not ring when locked/)).toBeOnTheScreen();
});

it('opens the system settings for a blocked permission', async () => {
  const {services} = await renderApp();
  services.pushService.status = 'blocked';
  await pressButton('Settings');

  await pressButton('Allow: Notifications');

  expect(services.mediaPermissions.openSystemSettings).toHaveBeenCalledTimes(1);
});

it('prompts for a permission that can be requested', async () => {
  const {services} = await renderApp();
  services.mediaPermissions.statuses.microphone = 'denied';
  await pressButton('Settings');

  await pressButton('Allow: Microphone');

  expect(services.mediaPermissions.requestPermission).toHaveBeenCalledWith('microphone');
  expect(services.mediaPermissions.openSystemSettings).not.toHaveBeenCalled();
});

it('opens the battery setting', async () => {
  const {services} = await renderApp();
  services.deviceSettings.isGrantedBySetting.battery = false;
  await pressButton('Settings');

  await pressButton('Allow: Unrestricted battery use');

  expect(services.deviceSettings.openRingSetting).toHaveBeenCalledWith('battery');
});

it('checks again on return to the app', async () => {
  const {services} = await renderApp();
  await pressButton('Settings');
  await setAppState('background');
  services.deviceSettings.isGrantedBySetting.fullScreen = false;

  await setAppState('active');

  expect(screen.getByRole('button', {name: 'Allow: Full-screen calls'})).toBeOnTheScreen();
});
