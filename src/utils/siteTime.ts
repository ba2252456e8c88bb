import moment from 'moment-timezone/builds/moment-timezone-with-data-10-year-range';
import 'moment/locale/es';
import type {Moment} from 'moment';

import {i18n} from '../i18n';
import {HOUR_MS, MINUTE_MS} from '../constants/timing';

/** An ISO 8601 timestamp, or milliseconds since the Unix epoch. */
export type Instant = string | number;

/** One calendar day in the site's time zone, from `startMs` up to but excluding `endMs`. */
export interface SiteDay {
  timezone: string;
  startMs: number;
  endMs: number;
}

const RELATIVE_DAY_KEYS = new Map([
  [-1, 'common.yesterday'],
  [0, 'common.today'],
  [1, 'common.tomorrow'],
] as [number, 'common.yesterday' | 'common.today' | 'common.tomorrow'][]);

export function toSiteTime(instant: Instant, timezone: string): Moment {
  return moment.tz(instant, timezone).locale(i18n.language);
}

export function toTimestamp(epochMs: number): string {
  return new Date(epochMs).toISOString();
}

export function getSiteDay(instant: Instant, timezone: string): SiteDay {
  const time = toSiteTime(instant, timezone);
  return {
    timezone,
    startMs: time.clone().startOf('day').valueOf(),
    endMs: time.clone().add(1, 'day').startOf('day').valueOf(),
  };
}

export function formatTime(instant: Instant, timezone: string): string {
  return toSiteTime(instant, timezone).format('HH:mm');
}

export function formatDay(instant: Instant, today: SiteDay): string {
  const dayStartMs = getSiteDay(instant, today.timezone).startMs;
  // Rounding absorbs the 23- and 25-hour days of daylight saving changes.
  const dayOffset = Math.round((dayStartMs - today.startMs) / (24 * HOUR_MS));
  const relativeDayKey = RELATIVE_DAY_KEYS.get(dayOffset);
  if (relativeDayKey) {
    return i18n.t(relativeDayKey);
  }
  const time = toSiteTime(instant, today.timezone);
  return time.format(time.isSame(today.startMs, 'year') ? 'D MMM' : 'D MMM YYYY');
}

export function formatDayAndTime(instant: Instant, today: SiteDay): string {
  return `${formatDay(instant, today)} ${formatTime(instant, today.timezone)}`;
}

/** Formats the time, preceded by the day unless that is `today`. */
export function formatInstant(instant: Instant, today: SiteDay): string {
  const epochMs = new Date(instant).getTime();
  const isToday = epochMs >= today.startMs && epochMs < today.endMs;
  return isToday ? formatTime(instant, today.timezone) : formatDayAndTime(instant, today);
}

export function formatTimeRange(startAt: Instant, endAt: Instant, today: SiteDay): string {
  return `${formatInstant(startAt, today)}–${formatTime(endAt, today.timezone)}`;
}

/** Formats `durationMs` in its largest whole unit: minutes, hours or days. */
export function formatDuration(durationMs: number): string {
  if (durationMs < HOUR_MS) {
    return i18n.t('common.minutes', {count: Math.floor(durationMs / MINUTE_MS)});
  }
  const hourCount = Math.floor(durationMs / HOUR_MS);
  return hourCount < 24
    ? i18n.t('common.hours', {count: hourCount})
    : i18n.t('common.days', {count: Math.floor(hourCount / 24)});
}

export function floorToMinute(epochMs: number): number {
  return epochMs - (epochMs % MINUTE_MS);
}
