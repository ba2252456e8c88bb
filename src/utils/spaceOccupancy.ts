import type {ParkingSpace, Visit} from '../api/generated';
import type {SiteDay} from './siteTime';
import {getOverstayMinutes} from './visitState';

export const SPACE_STATES = ['free', 'reserved', 'occupied', 'overstayed'] as const;
export type SpaceState = (typeof SPACE_STATES)[number];

export interface SpaceOccupancy extends ParkingSpace {
  state: SpaceState;
  /** The visits that hold the space: those inside, then those that can still arrive in time. */
  visits: Visit[];
}

function holdsSpace(visit: Visit, nowMs: number): boolean {
  return (
    visit.state === 'inside' || (visit.state === 'expected' && Date.parse(visit.endAt) > nowMs)
  );
}

function compareHolders(first: Visit, second: Visit): number {
  const insideDifference = Number(second.state === 'inside') - Number(first.state === 'inside');
  return insideDifference || Date.parse(first.startAt) - Date.parse(second.startAt);
}

function getSpaceState(visit: Visit | undefined, nowMs: number, today: SiteDay): SpaceState {
  if (visit?.state === 'inside') {
    return getOverstayMinutes(visit, nowMs) > 0 ? 'overstayed' : 'occupied';
  }
  return visit && Date.parse(visit.startAt) < today.endMs ? 'reserved' : 'free';
}

/** Returns the state of each space. An inactive space is omitted while it is free. */
export function listSpaceOccupancies(
  spaces: ParkingSpace[],
  visits: Visit[],
  nowMs: number,
  today: SiteDay,
): SpaceOccupancy[] {
  const holders = visits
    .filter(visit => visit.parkingSpaceId !== null && holdsSpace(visit, nowMs))
    .sort(compareHolders);
  return spaces
    .map(space => {
      const spaceVisits = holders.filter(visit => visit.parkingSpaceId === space.id);
      return {...space, state: getSpaceState(spaceVisits[0], nowMs, today), visits: spaceVisits};
    })
    .filter(({active, state}) => active || state !== 'free');
}
