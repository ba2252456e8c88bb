export interface DeviceSettings {}
