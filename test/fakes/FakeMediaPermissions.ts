import type {
  MediaPermission,
  MediaPermissions,
  PermissionStatus,
} from '../../src/services/MediaPermissions';

export class FakeMediaPermissions implements MediaPermissions {
  statuses: Record<MediaPermission, PermissionStatus> = {camera: 'granted', microphone: 'granted'};

  checkPermission = async (permission: MediaPermission) => this.statuses[permission];
  requestPermission = jest.fn(this.checkPermission);
  openSystemSettings = jest.fn(async () => {});
}
