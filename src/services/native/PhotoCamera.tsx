import {useImperativeHandle, type ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {
  Camera,
  CommonResolutions,
  useCameraDevice,
  usePhotoOutput,
} from 'react-native-vision-camera';

import type {PhotoCameraProps} from '../PhotoCamera';

export function PhotoCamera({ref, isActive, onError}: PhotoCameraProps): ReactElement | null {
  const backDevice = useCameraDevice('back');
  const frontDevice = useCameraDevice('front');
  const device = backDevice ?? frontDevice;
  const photoOutput = usePhotoOutput({
    // The server keeps 1440 px, so a larger photo only slows the upload.
    targetResolution: CommonResolutions.FHD_4_3,
    // An iPhone's native format is HEIC, which the server refuses.
    containerFormat: 'jpeg',
    quality: 0.8,
  });

  useImperativeHandle(ref, () => ({
    async capturePhoto() {
      const flashMode = device?.hasFlash ? 'auto' : 'off';
      const {filePath} = await photoOutput.capturePhotoToFile({flashMode}, {});
      return `file://${filePath}`;
    },
  }));

  if (!device) {
    return null;
  }
  return (
    <Camera
      style={StyleSheet.absoluteFill}
      device={device}
      outputs={[photoOutput]}
      isActive={isActive}
      resizeMode="contain"
      onError={onError}
    />
  );
}
