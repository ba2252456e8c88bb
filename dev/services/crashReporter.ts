import type {CrashReporter} from '../../src/services/CrashReporter';

/** Sends nothing. React already logs each caught error to the browser's console. */
export function createCrashReporter(): CrashReporter {
  return {setIdentity() {}, reportError() {}};
}
