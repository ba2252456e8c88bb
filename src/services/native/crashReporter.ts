import Bugsnag from '@bugsnag/react-native';
import {Platform, Settings} from 'react-native';

import type {CrashReporter} from '../CrashReporter';
import LintelAndroid from './specs/NativeLintelAndroid';

/** The metadata section in which Bugsnag copies a rejected value, such as an API response. */
const REJECTED_VALUE_SECTION = 'promise rejection tracking';

// On iOS, AppDelegate.swift shares both values through UserDefaults.
function hasApiKey(): boolean {
  return Boolean(
    Platform.OS === 'ios' ? Settings.get('hasBugsnagApiKey') : LintelAndroid?.hasBugsnagApiKey(),
  );
}

function setNativeDeliveryEnabled(isEnabled: boolean): void {
  if (Platform.OS === 'ios') {
    Settings.set({isCrashReportingEnabled: isEnabled});
  } else {
    LintelAndroid?.setCrashReportingEnabled(isEnabled);
  }
}

export function createCrashReporter(): CrashReporter {
  // Without a key the native client has not started, and Bugsnag.start() would throw.
  if (!hasApiKey()) {
    return {setIdentity() {}, reportError() {}};
  }

  let isSignedIn = false;
  Bugsnag.start({
    // Request URLs and log lines can hold visitor names and playback tokens.
    onBreadcrumb: () => false,
    onError(event) {
      event.clearMetadata(REJECTED_VALUE_SECTION);
      return isSignedIn;
    },
  });

  return {
    setIdentity(identity) {
      isSignedIn = identity !== null;
      setNativeDeliveryEnabled(isSignedIn);
      Bugsnag.setUser(identity?.staffId);
      if (identity?.siteId) {
        Bugsnag.addMetadata('site', {id: identity.siteId});
      } else {
        Bugsnag.clearMetadata('site');
      }
    },
    reportError: error => Bugsnag.notify(error),
  };
}
