import Bugsnag from '@bugsnag/react-native';
import {Platform, Settings} from 'react-native';

import {createCrashReporter} from './crashReporter';
import LintelAndroid from './specs/NativeLintelAndroid';

jest.mock('@bugsnag/react-native', () => ({
  start: jest.fn(),
  notify: jest.fn(),
  setUser: jest.fn(),
  addMetadata: jest.fn(),
  clearMetadata: jest.fn(),
}));
jest.mock('react-native/Libraries/Settings/Settings', () => ({
  default: {get: jest.fn(() => true), set: jest.fn()},
}));
jest.mock('./specs/NativeLintelAndroid', () => ({
  hasBugsnagApiKey: () => true,
  setCrashReportingEnabled: jest.fn(),
}));

const IDENTITY = {staffId: 'user', siteId: 'site'};

afterEach(() => {
  Platform.OS = 'ios';
});

function runCallback(name: 'onError' | 'onBreadcrumb', argument: object) {
  const callback = jest.mocked(Bugsnag.start).mock.lastCall?.[0]?.[name];
  return (callback as (argument: object) => boolean)(argument);
}

it('does not call Bugsnag in a build without a key', () => {
  jest.mocked(Settings.get).mockReturnValueOnce(false);

  createCrashReporter().reportError(new Error('Render failed.'));

  expect(Bugsnag.start).not.toHaveBeenCalled();
  expect(Bugsnag.notify).not.toHaveBeenCalled();
});

it('attaches the staff id and the site id', () => {
  createCrashReporter().setIdentity(IDENTITY);

  expect(Bugsnag.setUser).toHaveBeenCalledWith('user');
  expect(Bugsnag.addMetadata).toHaveBeenCalledWith('site', {id: 'site'});
});

it('sends an error while signed in', () => {
  createCrashReporter().setIdentity(IDENTITY);

  expect(runCallback('onError', {clearMetadata: jest.fn()})).toBe(true);
});

it('discards an error after sign-out', () => {
  const crashReporter = createCrashReporter();
  crashReporter.setIdentity(IDENTITY);

  crashReporter.setIdentity(null);

  expect(runCallback('onError', {clearMetadata: jest.fn()})).toBe(false);
});

it('disables native reports on iOS at sign-out', () => {
  createCrashReporter().setIdentity(null);

  expect(Settings.set).toHaveBeenCalledWith({isCrashReportingEnabled: false});
});

it('disables native reports on Android at sign-out', () => {
  Platform.OS = 'android';

  createCrashReporter().setIdentity(null);

  expect(LintelAndroid?.setCrashReportingEnabled).toHaveBeenCalledWith(false);
});

it('discards a request breadcrumb', () => {
  createCrashReporter();

  const breadcrumb = {type: 'request', metadata: {url: '/visits?search=Mateo'}};
  expect(runCallback('onBreadcrumb', breadcrumb)).toBe(false);
});

it('removes the value of a rejected promise from a report', () => {
  createCrashReporter();
  const event = {clearMetadata: jest.fn()};

  runCallback('onError', event);

  expect(event.clearMetadata).toHaveBeenCalledWith('promise rejection tracking');
});
