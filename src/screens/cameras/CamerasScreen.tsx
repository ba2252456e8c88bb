export function CamerasScreen(): null {
  return null;
}
