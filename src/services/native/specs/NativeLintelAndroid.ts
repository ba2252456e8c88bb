import {TurboModuleRegistry, type TurboModule} from 'react-native';

export interface Spec extends TurboModule {
  /** Starts or updates the foreground service, and enables its start at boot. */
  startConnectionService(usesMicrophone: boolean): void;
  /** Disables the start at boot. The service itself stops when its headless task resolves. */
  disableConnectionService(): void;
  finishCallActivity(): void;
  hasBugsnagApiKey(): boolean;
  setCrashReportingEnabled(isEnabled: boolean): void;
}

/** Null on iOS. */
export default TurboModuleRegistry.get<Spec>('LintelAndroid');
