export class FakeCrashReporter {}
