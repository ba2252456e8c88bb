import type {RecurringAuthorization} from '../api/generated';
import {toSiteTime, type Instant} from './siteTime';

export function isAuthorizedAt(
  {weekdays, validFrom, validUntil, startTime, endTime}: RecurringAuthorization,
  instant: Instant,
  timezone: string,
): boolean {
  const siteTime = toSiteTime(instant, timezone);
  const date = siteTime.format('YYYY-MM-DD');
  const time = siteTime.format('HH:mm:ss');
  return (
    weekdays.includes(siteTime.isoWeekday()) &&
    date >= validFrom &&
    (validUntil === null || date <= validUntil) &&
    (startTime === null || time >= startTime) &&
    (endTime === null || time < endTime)
  );
}
