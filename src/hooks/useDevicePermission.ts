import {useCallback, useEffect, useState} from 'react';
import {AppState} from 'react-native';

import {useServices} from '../providers/ServicesProvider';
import type {Services} from '../services';
import type {RingSetting} from '../services/DeviceSettings';
import type {MediaPermission} from '../services/MediaPermissions';

export type DevicePermission = 'notifications' | MediaPermission | RingSetting;

/** `isGranted` is null until the first check, and is checked again on each return to the app. */
export function useDevicePermission(permission: DevicePermission): {
  isGranted: boolean | null;
  requestGrant(): Promise<void>;
} {
  const services = useServices();
  const [isGranted, setIsGranted] = useState<boolean | null>(null);
  const refreshStatus = useCallback(
    async () => setIsGranted(await checkPermission(services, permission)),
    [services, permission],
  );

  useEffect(() => {
    refreshStatus();
    const subscription = AppState.addEventListener('change', refreshStatus);
    return () => subscription.remove();
  }, [refreshStatus]);

  async function requestGrant(): Promise<void> {
    await requestPermission(services, permission);
    await refreshStatus();
  }

  return {isGranted, requestGrant};
}

async function checkPermission(services: Services, permission: DevicePermission): Promise<boolean> {
  switch (permission) {
    case 'notifications':
      return (await services.pushService.permissionStatus()) === 'granted';
    case 'camera':
    case 'microphone':
      return (await services.mediaPermissions.checkPermission(permission)) === 'granted';
    default:
      return services.deviceSettings.isRingSettingGranted(permission);
  }
}

/** Shows the system's prompt, or the system settings where a prompt is not possible. */
async function requestPermission(services: Services, permission: DevicePermission): Promise<void> {
  const {deviceSettings, mediaPermissions, pushService} = services;
  if (permission === 'fullScreen' || permission === 'battery') {
    return deviceSettings.openRingSetting(permission);
  }
  const status =
    permission === 'notifications'
      ? await pushService.requestPermission()
      : await mediaPermissions.requestPermission(permission);
  if (status === 'blocked') {
    await mediaPermissions.openSystemSettings();
  }
}
