import type {Services} from '../../src/services';
import {FakeBarcodeScanner} from './FakeBarcodeScanner';
import {FakeCallMedia} from './FakeCallMedia';
import {FakeCallVideo} from './FakeCallVideo';
import {FakeCrashReporter} from './FakeCrashReporter';
import {FakeDateTimePicker} from './FakeDateTimePicker';
import {FakeDeviceSettings} from './FakeDeviceSettings';
import {FakeMediaPermissions} from './FakeMediaPermissions';
import {FakePhotoCamera} from './FakePhotoCamera';
import {FakePhotoStorage} from './FakePhotoStorage';
import {FakePushService} from './FakePushService';
import {FakeTokenStorage} from './FakeTokenStorage';
import {FakeVideoPlayer} from './FakeVideoPlayer';

export function createFakeServices() {
  return {
    serverDefaults: {url: 'https://desk.test', allowsHttp: false},
    callMedia: new FakeCallMedia(),
    crashReporter: new FakeCrashReporter(),
    deviceSettings: new FakeDeviceSettings(),
    mediaPermissions: new FakeMediaPermissions(),
    photoStorage: new FakePhotoStorage(),
    pushService: new FakePushService(),
    tokenStorage: new FakeTokenStorage(),
    BarcodeScanner: FakeBarcodeScanner,
    CallVideo: FakeCallVideo,
    DateTimePicker: FakeDateTimePicker,
    PhotoCamera: FakePhotoCamera,
    VideoPlayer: FakeVideoPlayer,
  } satisfies Services;
}
