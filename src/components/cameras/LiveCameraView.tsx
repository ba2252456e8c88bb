import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import type {Camera} from '../../api/generated';
import {useCameraThumbnail} from '../../hooks/useCameraThumbnail';
import {ThemeScope} from '../../providers/ThemeProvider';
import {cameras} from '../../store/collections/cameras';
import {useAppSelector} from '../../store/hooks';
import {AppText} from '../common/AppText';
import {Icon} from '../common/Icon';
import {CameraStream} from './CameraStream';
import {CameraThumbnail} from './CameraThumbnail';

function OfflinePlaceholder(): ReactElement {
  const {t} = useTranslation();
  return (
    <View className="flex-1 items-center justify-center bg-input px-2">
      <Icon name="cctv-off" color="muted" />
      <AppText variant="caption" color="secondary" numberOfLines={1} maxFontSizeMultiplier={1.2}>
        {t('cameras.offline')}
      </AppText>
    </View>
  );
}

interface OnlineCameraProps {
  camera: Camera;
  isPlaying: boolean;
  reconnectCount: number;
}

function OnlineCamera({camera, isPlaying, reconnectCount}: OnlineCameraProps): ReactElement {
  const thumbnail = useCameraThumbnail(camera);
  return isPlaying ? (
    <CameraStream camera={camera} reconnectCount={reconnectCount} thumbnail={thumbnail} />
  ) : (
    <CameraThumbnail thumbnail={thumbnail} />
  );
}

interface LiveCameraViewProps {
  cameraId: string;
  /** With false, the latest thumbnail is shown and no player is mounted. */
  isPlaying: boolean;
  /** Must give the view its size. */
  className: string;
  /** Increment it to remount the player. */
  reconnectCount?: number;
}

/** A camera's muted picture with its state. */
export function LiveCameraView({
  cameraId,
  isPlaying,
  className,
  reconnectCount = 0,
}: LiveCameraViewProps): ReactElement {
  const camera = useAppSelector(state => cameras.selectRowsById(state)[cameraId]);
  return (
    <ThemeScope
      scheme="dark"
      className={`pointer-events-none overflow-hidden bg-black ${className}`}>
      {camera?.active && camera.online ? (
        <OnlineCamera
          key={camera.id}
          camera={camera}
          isPlaying={isPlaying}
          reconnectCount={reconnectCount}
        />
      ) : (
        <OfflinePlaceholder />
      )}
    </ThemeScope>
  );
}
