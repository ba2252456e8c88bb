import type {Services} from '../../src/services';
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

export function createDevServices(): Services {
  return {
    serverDefaults: {url: document.documentElement.dataset.serverUrl ?? '', allowsHttp: true},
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
