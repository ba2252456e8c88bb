import type {CrashReporter} from '../CrashReporter';

export function createCrashReporter(): CrashReporter {
  return {};
}
