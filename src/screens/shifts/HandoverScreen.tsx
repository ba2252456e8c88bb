export function HandoverScreen(): null {
  return null;
}
