export function CallVideo(): null {
  return null;
}
