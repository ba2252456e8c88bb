import {render} from '@testing-library/react-native';
import {createRef} from 'react';
import {useCameraDevice, usePhotoOutput} from 'react-native-vision-camera';

import type {PhotoCameraHandle} from '../PhotoCamera';
import {PhotoCamera} from './PhotoCamera';

jest.mock('react-native-vision-camera', () => ({
  Camera: () => null,
  CommonResolutions: {},
  useCameraDevice: jest.fn(),
  usePhotoOutput: jest.fn(),
}));

const capturePhotoToFile = jest.fn(async () => ({filePath: '/tmp/capture.jpg'}));

function renderCamera(device = {hasFlash: true}) {
  jest.mocked(useCameraDevice).mockReturnValue(device as never);
  jest.mocked(usePhotoOutput).mockReturnValue({capturePhotoToFile} as never);
  const camera = createRef<PhotoCameraHandle>();
  render(<PhotoCamera ref={camera} isActive onError={jest.fn()} />);
  return camera.current;
}

it('requests JPEG instead of the platform’s format', () => {
  renderCamera();

  expect(usePhotoOutput).toHaveBeenCalledWith(expect.objectContaining({containerFormat: 'jpeg'}));
});

it('resolves to the captured file’s URI', async () => {
  expect(await renderCamera()?.capturePhoto()).toBe('file:///tmp/capture.jpg');
});

it('turns the flash off on a device without one', async () => {
  await renderCamera({hasFlash: false})?.capturePhoto();

  expect(capturePhotoToFile).toHaveBeenCalledWith({flashMode: 'off'}, {});
});
