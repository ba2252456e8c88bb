export function PackagesScreen(): null {
  return null;
}
