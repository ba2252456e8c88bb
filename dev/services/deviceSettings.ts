import type {DeviceSettings, RingSetting} from '../../src/services/DeviceSettings';

/** Simulates a new Android phone, on which opening a setting grants it. */
export function createDeviceSettings(): DeviceSettings {
  const grantedSettings = new Set<RingSetting>(['fullScreen']);
  return {
    ringSettings: ['fullScreen', 'battery'],
    isRingSettingGranted: async setting => grantedSettings.has(setting),
    async openRingSetting(setting) {
      grantedSettings.add(setting);
    },
    setKeepScreenOn() {},
    closeLockScreenWindow() {},
  };
}
