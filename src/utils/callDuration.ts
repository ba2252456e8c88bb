import {MINUTE_MS, SECOND_MS} from '../constants/timing';

/** Formats `durationMs` as minutes and seconds, such as `1:07`. */
export function formatCallDuration(durationMs: number): string {
  const clampedMs = Math.max(durationMs, 0);
  const seconds = Math.floor((clampedMs % MINUTE_MS) / SECOND_MS);
  return `${Math.floor(clampedMs / MINUTE_MS)}:${String(seconds).padStart(2, '0')}`;
}
