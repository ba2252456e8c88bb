export function PhotoCamera(): null {
  return null;
}
