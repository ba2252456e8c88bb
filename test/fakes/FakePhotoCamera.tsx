import {useImperativeHandle} from 'react';

import type {PhotoCameraProps} from '../../src/services/PhotoCamera';

export const capturePhoto = jest.fn(async () => 'file:///tmp/capture.jpg');

export function FakePhotoCamera({ref}: PhotoCameraProps): null {
  useImperativeHandle(ref, () => ({capturePhoto}));
  return null;
}
