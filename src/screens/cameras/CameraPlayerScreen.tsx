export function CameraPlayerScreen(): null {
  return null;
}
