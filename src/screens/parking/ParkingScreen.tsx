export function ParkingScreen(): null {
  return null;
}
