import notifee from '@notifee/react-native';
import {activateKeepAwake} from '@sayem314/react-native-keep-awake';
import {openSettings} from 'react-native-permissions';

import {createDeviceSettings} from './deviceSettings';

jest.mock('@notifee/react-native', () => require('@notifee/react-native/jest-mock'));
jest.mock('react-native-permissions', () => require('react-native-permissions/mock'));
jest.mock('@sayem314/react-native-keep-awake', () => ({activateKeepAwake: jest.fn()}));

it('has no ring settings on iOS', () => {
  expect(createDeviceSettings().ringSettings).toEqual([]);
});

it('reports the battery setting as not granted while optimization is enabled', async () => {
  jest.mocked(notifee.isBatteryOptimizationEnabled).mockResolvedValueOnce(true);

  expect(await createDeviceSettings().isRingSettingGranted('battery')).toBe(false);
});

it('opens the full-screen page of the system settings', async () => {
  await createDeviceSettings().openRingSetting('fullScreen');

  expect(openSettings).toHaveBeenCalledWith('fullscreen');
});

it('keeps the screen on', () => {
  createDeviceSettings().setKeepScreenOn(true);

  expect(activateKeepAwake).toHaveBeenCalledTimes(1);
});
