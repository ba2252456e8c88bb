import {setMaxListeners} from 'node:events';

import {i18n} from '../src/i18n';
import {storage} from '../src/store/storage';
import {NOW} from './factories';

jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest'),
);
jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
jest.mock('socket.io-client', () => ({io: jest.fn()}));

// Every site listener subscribes to one AbortSignal, which exceeds Node's warning threshold.
setMaxListeners(50);

// react-native-notifier and react-native-modal cause these warnings in every screen test.
const LIBRARY_DEPRECATION = /^(SafeAreaView|InteractionManager) has been deprecated/;
const printWarning = console.warn;
console.warn = (message, ...values) => {
  if (!LIBRARY_DEPRECATION.test(message)) {
    printWarning(message, ...values);
  }
};

beforeEach(async () => {
  jest.useFakeTimers({now: new Date(NOW)});
  await storage.clear();
  await i18n.changeLanguage('en');
});

afterEach(() => {
  jest.clearAllTimers();
});
