export type MediaPermission = 'camera' | 'microphone';

/** `denied` can be requested again; `blocked` changes only in the system settings. */
export type PermissionStatus = 'granted' | 'denied' | 'blocked';

export interface MediaPermissions {
  checkPermission(permission: MediaPermission): Promise<PermissionStatus>;
  requestPermission(permission: MediaPermission): Promise<PermissionStatus>;
  openSystemSettings(): Promise<void>;
}
