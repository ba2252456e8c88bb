import {useSyncExternalStore} from 'react';

import {SECOND_MS} from '../constants/timing';
import {useAppSelector} from '../store/hooks';
import {selectClockOffsetMs, selectTimezone} from '../store/slices/sessionSlice';
import {getSiteDay, type SiteDay} from '../utils/siteTime';

const tickListeners = new Set<() => void>();
let tickTimer: ReturnType<typeof setInterval> | undefined;
let cachedDay: SiteDay | undefined;

function subscribeToTicks(listener: () => void): () => void {
  if (tickListeners.size === 0) {
    tickTimer = setInterval(() => tickListeners.forEach(notify => notify()), SECOND_MS);
  }
  tickListeners.add(listener);
  return () => {
    tickListeners.delete(listener);
    if (tickListeners.size === 0) {
      clearInterval(tickTimer);
    }
  };
}

/**
 * Derives a value from the server-corrected time, and re-renders only when that value changes.
 * `deriveValue` must return the same primitive or reference for at least a second at a time.
 */
export function useClock<Value>(deriveValue: (nowMs: number) => Value): Value {
  const clockOffsetMs = useAppSelector(selectClockOffsetMs);
  return useSyncExternalStore(subscribeToTicks, () => deriveValue(Date.now() + clockOffsetMs));
}

function getCachedSiteDay(nowMs: number, timezone: string): SiteDay {
  if (cachedDay?.timezone !== timezone || nowMs < cachedDay.startMs || nowMs >= cachedDay.endMs) {
    cachedDay = getSiteDay(nowMs, timezone);
  }
  return cachedDay;
}

/** Returns the site's current day, and re-renders at its midnight. */
export function useSiteToday(): SiteDay {
  const timezone = useAppSelector(selectTimezone);
  return useClock(nowMs => getCachedSiteDay(nowMs, timezone));
}
