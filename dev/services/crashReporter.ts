import type {CrashReporter} from '../../src/services/CrashReporter';

export function createCrashReporter(): CrashReporter {
  return {};
}
