export function AccessScreen(): null {
  return null;
}
