import {useEffect, useState, type PropsWithChildren, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {AppState, View} from 'react-native';

import {useServices} from '../../providers/ServicesProvider';
import type {PermissionStatus} from '../../services/MediaPermissions';
import {EmptyState} from './EmptyState';

interface CameraPermissionGateProps extends PropsWithChildren {
  /** Tells a user who refused what the camera is for, and how to continue without it. */
  message: string;
}

/** Requests the camera permission on mount, and renders `children` once it is granted. */
export function CameraPermissionGate({message, children}: CameraPermissionGateProps): ReactNode {
  const {t} = useTranslation();
  const {mediaPermissions} = useServices();
  const [status, setStatus] = useState<PermissionStatus | null>(null);

  useEffect(() => {
    mediaPermissions.requestPermission('camera').then(setStatus);
    // On Android a check reports `blocked` as `denied`, so only a grant replaces the status.
    const subscription = AppState.addEventListener('change', async appState => {
      if (
        appState === 'active' &&
        (await mediaPermissions.checkPermission('camera')) === 'granted'
      ) {
        setStatus('granted');
      }
    });
    return () => subscription.remove();
  }, [mediaPermissions]);

  if (status === 'granted') {
    return children;
  }
  const action =
    status === 'blocked'
      ? {
          label: t('common.openSystemSettings'),
          onPress: () => mediaPermissions.openSystemSettings(),
        }
      : {
          label: t('cameraPermission.allow'),
          onPress: () => mediaPermissions.requestPermission('camera').then(setStatus),
        };
  return (
    <View className="flex-1 justify-center">
      {status !== null && (
        <EmptyState
          icon="camera-off-outline"
          tone="warning"
          title={t('cameraPermission.title')}
          message={message}
          action={action}
        />
      )}
    </View>
  );
}
