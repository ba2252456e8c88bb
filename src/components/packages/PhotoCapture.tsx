import {useRef, useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Pressable, View} from 'react-native';

import {useExclusiveAction} from '../../hooks/useExclusiveAction';
import {useIsScreenVisible} from '../../hooks/useIsScreenVisible';
import {useServices} from '../../providers/ServicesProvider';
import type {PhotoCameraHandle} from '../../services/PhotoCamera';
import {CameraPermissionGate} from '../common/CameraPermissionGate';
import {Notice} from '../common/Notice';
import {PhotoModal} from './PhotoModal';

interface PhotoCaptureProps {
  onCapture(uri: string): void;
  onClose(): void;
}

/** A full-screen camera that closes after one photo. */
export function PhotoCapture({onCapture, onClose}: PhotoCaptureProps): ReactElement {
  const {t} = useTranslation();
  const {PhotoCamera} = useServices();
  const camera = useRef<PhotoCameraHandle>(null);
  const isScreenVisible = useIsScreenVisible();
  const [hasFailed, setHasFailed] = useState(false);

  const {runAction: capturePhoto, isRunning} = useExclusiveAction(() =>
    camera.current?.capturePhoto().then(
      uri => {
        onCapture(uri);
        onClose();
      },
      () => setHasFailed(true),
    ),
  );

  return (
    <PhotoModal title={t('packagePhoto.label')} onClose={onClose}>
      <CameraPermissionGate message={t('packagePhoto.permission')}>
        <View className="flex-1">
          <PhotoCamera ref={camera} isActive={isScreenVisible} onError={() => setHasFailed(true)} />
        </View>
        <View className="gap-4 px-4 py-6">
          {hasFailed && <Notice tone="danger" message={t('packagePhoto.captureFailed')} />}
          <Pressable
            role="button"
            aria-label={t('packagePhoto.capture')}
            aria-busy={isRunning}
            onPress={capturePhoto}
            className="self-center rounded-full border-4 border-accent p-1 active:opacity-60">
            <View
              className={`h-16 w-16 rounded-full ${isRunning ? 'bg-muted' : 'bg-foreground'}`}
            />
          </Pressable>
        </View>
      </CameraPermissionGate>
    </PhotoModal>
  );
}
