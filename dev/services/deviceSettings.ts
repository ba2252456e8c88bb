import type {DeviceSettings} from '../../src/services/DeviceSettings';

export function createDeviceSettings(): DeviceSettings {
  return {};
}
