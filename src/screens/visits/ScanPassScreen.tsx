export function ScanPassScreen(): null {
  return null;
}
