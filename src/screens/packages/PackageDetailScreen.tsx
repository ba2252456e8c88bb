export function PackageDetailScreen(): null {
  return null;
}
