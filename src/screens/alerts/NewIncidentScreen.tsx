export function NewIncidentScreen(): null {
  return null;
}
