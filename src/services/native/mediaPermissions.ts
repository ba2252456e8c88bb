import {Platform} from 'react-native';
import {
  check,
  openSettings,
  PERMISSIONS,
  request,
  type Permission,
  type PermissionStatus as SystemStatus,
} from 'react-native-permissions';

import type {MediaPermission, MediaPermissions, PermissionStatus} from '../MediaPermissions';

const STATUSES: Record<SystemStatus, PermissionStatus> = {
  granted: 'granted',
  limited: 'granted',
  denied: 'denied',
  blocked: 'blocked',
  unavailable: 'blocked',
};

function getSystemPermission(permission: MediaPermission): Permission {
  const systemPermissions = Platform.OS === 'ios' ? PERMISSIONS.IOS : PERMISSIONS.ANDROID;
  const microphone =
    Platform.OS === 'ios' ? PERMISSIONS.IOS.MICROPHONE : PERMISSIONS.ANDROID.RECORD_AUDIO;
  return permission === 'camera' ? systemPermissions.CAMERA : microphone;
}

export function toPermissionStatus(systemStatus: SystemStatus): PermissionStatus {
  return STATUSES[systemStatus];
}

export function createMediaPermissions(): MediaPermissions {
  return {
    checkPermission: permission => check(getSystemPermission(permission)).then(toPermissionStatus),
    requestPermission: permission =>
      request(getSystemPermission(permission)).then(toPermissionStatus),
    openSystemSettings: () => openSettings('application'),
  };
}
