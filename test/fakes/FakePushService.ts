export class FakePushService {}
