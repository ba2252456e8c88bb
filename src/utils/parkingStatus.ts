import type {Visit, VisitConflict} from '../api/generated';

export type ParkingConflict = NonNullable<VisitConflict['parkingIssue']>;
export type ParkingStatus = 'upcoming' | 'active' | 'expired' | 'released' | ParkingConflict;

/** Returns the status of a visit that needs parking. */
export function getParkingStatus(visit: Visit, nowMs: number): ParkingStatus {
  if (visit.parkingSpaceId === null) {
    return visit.parkingIssue === 'none' ? 'released' : visit.parkingIssue;
  }
  if (nowMs < Date.parse(visit.startAt)) {
    return 'upcoming';
  }
  return nowMs < Date.parse(visit.endAt) ? 'active' : 'expired';
}
