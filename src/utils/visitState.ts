import type {Visit} from '../api/generated';
import {HOUR_MS, MINUTE_MS} from '../constants/timing';
import {toTimestamp} from './siteTime';

export const MAX_VISIT_DURATION_MS = 24 * HOUR_MS;
const EXTENSIONS_MS = [30 * MINUTE_MS, HOUR_MS, 2 * HOUR_MS, 4 * HOUR_MS];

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

/** Returns the end times that Extend offers, counted from now for a visitor who overstayed. */
export function listExtendedEndTimes(visit: Visit, nowMs: number): string[] {
  const latestEndMs = Date.parse(visit.startAt) + MAX_VISIT_DURATION_MS;
  return EXTENSIONS_MS.map(extensionMs => Math.max(nowMs, Date.parse(visit.endAt)) + extensionMs)
    .filter(endMs => endMs <= latestEndMs)
    .map(toTimestamp);
}
