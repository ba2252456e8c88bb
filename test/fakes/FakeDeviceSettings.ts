export class FakeDeviceSettings {}
