import {buildParkedVisit, NOW} from '../../test/factories';
import {getParkingStatus} from './parkingStatus';

it.each([
  ['2027-03-01T14:59:59Z', 'upcoming'],
  ['2027-03-01T15:00:00Z', 'active'],
  ['2027-03-01T17:00:00Z', 'expired'],
])('at %s, a space held from 15:00 to 17:00 is %s', (now, expected) => {
  expect(getParkingStatus(buildParkedVisit(), Date.parse(now))).toBe(expected);
});

it.each([
  ['none', 'released'],
  ['no_space', 'no_space'],
] as const)('without a space, parkingIssue %s is %s', (parkingIssue, expected) => {
  const visit = buildParkedVisit({parkingSpaceId: null, parkingIssue});

  expect(getParkingStatus(visit, Date.parse(NOW))).toBe(expected);
});
