import {buildVisit} from '../../test/factories';
import {getSiteDay} from './siteTime';
import {getVisitSection} from './visitSections';

it.each([
  ['inside', '2026-01-01T10:00-03:00', '2026-01-01T12:00-03:00', 'inside'],
  ['left', '2027-02-28T23:00-03:00', '2027-03-01T00:30-03:00', 'today'],
  ['left', '2027-02-28T21:00-03:00', '2027-02-28T23:00-03:00', 'earlier'],
  ['expected', '2027-02-28T21:00-03:00', '2027-02-28T23:00-03:00', 'today'],
  ['expected', '2027-02-28T17:00-03:00', '2027-02-28T19:00-03:00', 'earlier'],
  ['expected', '2027-03-02T00:00-03:00', '2027-03-02T02:00-03:00', 'upcoming'],
] as const)(
  'at 01:00 on 1 March, a visit that is %s from %s to %s is under %s',
  (state, startAt, endAt, expected) => {
    const nowMs = Date.parse('2027-03-01T01:00-03:00');

    expect(
      getVisitSection(
        buildVisit({state, startAt, endAt}),
        nowMs,
        getSiteDay(nowMs, 'America/Santiago'),
      ),
    ).toBe(expected);
  },
);
