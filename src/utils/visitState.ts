import type {Visit} from '../api/generated';
import {MINUTE_MS} from '../constants/timing';

export type Movement = 'entry' | 'exit';

const NEXT_MOVEMENTS: Partial<Record<Visit['state'], Movement>> = {
  expected: 'entry',
  inside: 'exit',
};

export const MOVEMENT_ICONS = {entry: 'login', exit: 'logout'} as const;

export function getNextMovement(visit: Visit): Movement | undefined {
  return NEXT_MOVEMENTS[visit.state];
}

export function isVisitClosed(visit: Visit): boolean {
  return getNextMovement(visit) === undefined;
}

/** Returns the started minutes that a visitor has been inside past `endAt`, or 0. */
export function getOverstayMinutes(visit: Visit, nowMs: number): number {
  const overstayMs = visit.state === 'inside' ? nowMs - Date.parse(visit.endAt) : 0;
  return Math.max(0, Math.ceil(overstayMs / MINUTE_MS));
}
