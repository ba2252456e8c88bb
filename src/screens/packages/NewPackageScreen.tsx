export function NewPackageScreen(): null {
  return null;
}
