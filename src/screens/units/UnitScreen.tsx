export function UnitScreen(): null {
  return null;
}
