import {buildAuthorization} from '../../test/factories/authorizations';
import {isAuthorizedAt} from './authorizations';

it.each([
  ['2027-03-01T09:00-03:00', true],
  ['2027-03-01T08:59-03:00', false],
  ['2027-03-01T13:00-03:00', false],
  ['2027-03-02T10:00-03:00', false],
  ['2027-02-22T10:00-03:00', false],
  ['2027-03-08T10:00-03:00', true],
  ['2027-03-15T10:00-03:00', false],
])('Mondays 09:00 to 13:00 from 1 to 8 March covers %s: %s', (instant, expected) => {
  const authorization = buildAuthorization({
    weekdays: [1],
    startTime: '09:00:00',
    endTime: '13:00:00',
    validFrom: '2027-03-01',
    validUntil: '2027-03-08',
  });

  expect(isAuthorizedAt(authorization, instant, 'America/Santiago')).toBe(expected);
});
