import type {ParkingSpace} from '../../src/api/generated';

/** The space that `buildParkedVisit` holds. */
export function buildParkingSpace(fields: Partial<ParkingSpace> = {}): ParkingSpace {
  return {id: 'space-1', siteId: 'site', label: 'V1', active: true, ...fields};
}
