export function CallDetailScreen(): null {
  return null;
}
