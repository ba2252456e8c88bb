import type {CrashReporter} from '../../src/services/CrashReporter';

export class FakeCrashReporter implements CrashReporter {
  setIdentity = jest.fn();
  reportError = jest.fn();
}
