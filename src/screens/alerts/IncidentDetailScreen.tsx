export function IncidentDetailScreen(): null {
  return null;
}
