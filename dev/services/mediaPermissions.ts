import type {
  MediaPermission,
  MediaPermissions,
  PermissionStatus,
} from '../../src/services/MediaPermissions';
import {showToast} from '../../src/utils/toast';

const STATUSES: Record<PermissionState, PermissionStatus> = {
  granted: 'granted',
  prompt: 'denied',
  denied: 'blocked',
};

async function checkPermission(name: MediaPermission): Promise<PermissionStatus> {
  const {state} = await navigator.permissions.query({name});
  return STATUSES[state];
}

async function requestPermission(name: MediaPermission): Promise<PermissionStatus> {
  try {
    const stream = await navigator.mediaDevices.getUserMedia({
      video: name === 'camera',
      audio: name === 'microphone',
    });
    stream.getTracks().forEach(track => track.stop());
    return 'granted';
  } catch (error) {
    // A computer without the device has refused nothing, and the stand-ins work without it.
    return error instanceof DOMException && error.name === 'NotFoundError' ? 'granted' : 'blocked';
  }
}

export function createMediaPermissions(): MediaPermissions {
  return {
    checkPermission,
    requestPermission,
    openSystemSettings: async () => showToast('warning', 'Use the browser’s site settings.'),
  };
}
