import type {Ref} from 'react';

export interface PhotoCameraHandle {
  /** Resolves to the URI of a temporary JPEG. */
  capturePhoto(): Promise<string>;
}

/** A viewfinder that fills its parent. It requires the camera permission. */
export interface PhotoCameraProps {
  ref: Ref<PhotoCameraHandle>;
  isActive: boolean;
  onError(): void;
}
