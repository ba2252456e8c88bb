import {NOW} from '../../test/factories';
import {formatDuration, formatInstant, getSiteDay} from './siteTime';

it.each([
  ['2027-03-02T02:30:00Z', '23:30'],
  ['2027-03-02T03:00:00Z', 'Tomorrow 00:00'],
  ['2027-03-01T02:59:00Z', 'Yesterday 23:59'],
  ['2027-01-15T15:00:00Z', '15 Jan 12:00'],
  ['2026-07-15T15:00:00Z', '15 Jul 2026 11:00'],
])('formats %s in the site’s time zone as %s', (instant, expected) => {
  expect(formatInstant(instant, getSiteDay(NOW, 'America/Santiago'))).toBe(expected);
});

it('gives 23 hours to the day on which daylight saving starts', () => {
  const {startMs, endMs} = getSiteDay('2027-03-28T12:00:00Z', 'Europe/Madrid');

  expect(endMs - startMs).toBe(82_800_000);
});

it.each([
  [1_920_000, '32 min'],
  [7_500_000, '2 h'],
  [90_000_000, '1 day'],
])('formats %d ms as %s', (durationMs, expected) => {
  expect(formatDuration(durationMs)).toBe(expected);
});
