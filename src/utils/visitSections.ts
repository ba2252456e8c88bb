import {weakMapMemoize} from '@reduxjs/toolkit';

import type {Visit} from '../api/generated';
import {HOUR_MS} from '../constants/timing';
import type {SiteDay} from './siteTime';

export const VISIT_SECTIONS = ['inside', 'today', 'upcoming', 'earlier'] as const;
export type VisitSection = (typeof VISIT_SECTIONS)[number];

/** An expected visit stays under Today for this long after its end, also past midnight. */
const LATE_ARRIVAL_WINDOW_MS = 6 * HOUR_MS;

const getStartMs = weakMapMemoize((visit: Visit) => Date.parse(visit.startAt));

export function getVisitSection(visit: Visit, nowMs: number, today: SiteDay): VisitSection {
  if (visit.state === 'inside') {
    return 'inside';
  }
  if (getStartMs(visit) >= today.endMs) {
    return 'upcoming';
  }
  const endMs = Date.parse(visit.endAt);
  const canStillArrive = visit.state === 'expected' && endMs > nowMs - LATE_ARRIVAL_WINDOW_MS;
  return endMs > today.startMs || canStillArrive ? 'today' : 'earlier';
}

/** Orders open visits by start time, followed by those that left, latest first. */
export function compareVisits(first: Visit, second: Visit): number {
  const startDifference = getStartMs(first) - getStartMs(second);
  const leftDifference = Number(first.state === 'left') - Number(second.state === 'left');
  return leftDifference || (first.state === 'left' ? -startDifference : startDifference);
}
