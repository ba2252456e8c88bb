import notifee from '@notifee/react-native';
import {activateKeepAwake, deactivateKeepAwake} from '@sayem314/react-native-keep-awake';
import {Platform} from 'react-native';
import {canUseFullScreenIntent, openSettings} from 'react-native-permissions';

import type {DeviceSettings} from '../DeviceSettings';
import LintelAndroid from './specs/NativeLintelAndroid';

export function createDeviceSettings(): DeviceSettings {
  return {
    ringSettings: Platform.OS === 'android' ? ['fullScreen', 'battery'] : [],
    async isRingSettingGranted(setting) {
      return setting === 'fullScreen'
        ? canUseFullScreenIntent()
        : !(await notifee.isBatteryOptimizationEnabled());
    },
    openRingSetting(setting) {
      return setting === 'fullScreen'
        ? openSettings('fullscreen')
        : notifee.openBatteryOptimizationSettings();
    },
    setKeepScreenOn: isEnabled => (isEnabled ? activateKeepAwake() : deactivateKeepAwake()),
    closeLockScreenWindow: () => LintelAndroid?.finishCallActivity(),
  };
}
