import type {DeviceSettings, RingSetting} from '../../src/services/DeviceSettings';

export class FakeDeviceSettings implements DeviceSettings {
  ringSettings: RingSetting[] = ['fullScreen', 'battery'];
  isGrantedBySetting: Record<RingSetting, boolean> = {fullScreen: true, battery: true};
  isScreenKeptOn = false;

  isRingSettingGranted = async (setting: RingSetting) => this.isGrantedBySetting[setting];
  openRingSetting = jest.fn(async () => {});
  closeLockScreenWindow = jest.fn();
  setKeepScreenOn = (isEnabled: boolean) => {
    this.isScreenKeptOn = isEnabled;
  };
}
