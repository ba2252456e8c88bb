export function AccessEventDetailScreen(): null {
  return null;
}
