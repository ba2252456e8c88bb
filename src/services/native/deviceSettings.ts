import type {DeviceSettings} from '../DeviceSettings';

export function createDeviceSettings(): DeviceSettings {
  return {};
}
