import type {Services} from '..';
import {BarcodeScanner} from './BarcodeScanner';
import {createCallMedia} from './callMedia';
import {CallVideo} from './CallVideo';
import {createCrashReporter} from './crashReporter';
import {DateTimePicker} from './DateTimePicker';
import {createDeviceSettings} from './deviceSettings';
import {createMediaPermissions} from './mediaPermissions';
import {PhotoCamera} from './PhotoCamera';
import {createPhotoStorage} from './photoStorage';
import {createPushService} from './pushService';
import {createTokenStorage} from './tokenStorage';
import {VideoPlayer} from './VideoPlayer';

export function createNativeServices(): Services {
  return {
    // A release has no default server: each building hosts its own.
    serverDefaults: {url: __DEV__ ? 'http://127.0.0.1:8000' : '', allowsHttp: __DEV__},
    callMedia: createCallMedia(),
    crashReporter: createCrashReporter(),
    deviceSettings: createDeviceSettings(),
    mediaPermissions: createMediaPermissions(),
    photoStorage: createPhotoStorage(),
    pushService: createPushService(),
    tokenStorage: createTokenStorage(),
    BarcodeScanner,
    CallVideo,
    DateTimePicker,
    PhotoCamera,
    VideoPlayer,
  };
}
