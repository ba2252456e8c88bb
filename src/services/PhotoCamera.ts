export interface PhotoCameraProps {}
