export function PendingWritesScreen(): null {
  return null;
}
