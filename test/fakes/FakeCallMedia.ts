export class FakeCallMedia {}
