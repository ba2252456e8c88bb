import type {ComponentType} from 'react';

import type {BarcodeScannerProps} from './BarcodeScanner';
import type {CallMedia} from './CallMedia';
import type {CallVideoProps} from './CallVideo';
import type {CrashReporter} from './CrashReporter';
import type {DateTimePickerProps} from './DateTimePicker';
import type {DeviceSettings} from './DeviceSettings';
import type {MediaPermissions} from './MediaPermissions';
import type {PhotoCameraProps} from './PhotoCamera';
import type {PhotoStorage} from './PhotoStorage';
import type {PushService} from './PushService';
import type {TokenStorage} from './TokenStorage';
import type {VideoPlayerProps} from './VideoPlayer';

/** The device capabilities and native views that the entry point injects. */
export interface Services {
  serverDefaults: {url: string; allowsHttp: boolean};
  callMedia: CallMedia;
  crashReporter: CrashReporter;
  deviceSettings: DeviceSettings;
  mediaPermissions: MediaPermissions;
  photoStorage: PhotoStorage;
  pushService: PushService;
  tokenStorage: TokenStorage;
  BarcodeScanner: ComponentType<BarcodeScannerProps>;
  CallVideo: ComponentType<CallVideoProps>;
  DateTimePicker: ComponentType<DateTimePickerProps>;
  PhotoCamera: ComponentType<PhotoCameraProps>;
  VideoPlayer: ComponentType<VideoPlayerProps>;
}
