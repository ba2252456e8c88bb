import {buildParkedVisit, NOW} from '../../test/factories';
import {buildParkingSpace} from '../../test/factories/parking';
import type {Visit} from '../api/generated';
import {getSiteDay} from './siteTime';
import {listSpaceOccupancies} from './spaceOccupancy';

const ENDED = {startAt: '2027-03-01T12:00:00Z', endAt: '2027-03-01T14:00:00Z'};
const TONIGHT = {startAt: '2027-03-02T02:00:00Z', endAt: '2027-03-02T04:00:00Z'};
const TOMORROW = {startAt: '2027-03-02T03:00:00Z', endAt: '2027-03-02T05:00:00Z'};

function listOccupancies(visits: Visit[], space = buildParkingSpace()) {
  return listSpaceOccupancies(
    [space],
    visits,
    Date.parse(NOW),
    getSiteDay(NOW, 'America/Santiago'),
  );
}

it.each<[string, string, Partial<Visit>]>([
  ['reserved', 'is expected now', {}],
  ['reserved', 'starts before the site’s midnight', TONIGHT],
  ['free', 'starts tomorrow', TOMORROW],
  ['free', 'ended without an entry', ENDED],
  ['free', 'holds another space', {parkingSpaceId: 'space-2'}],
  ['occupied', 'is inside', {state: 'inside'}],
  ['occupied', 'entered before its start', {...TOMORROW, state: 'inside'}],
  ['overstayed', 'is inside after its end', {...ENDED, state: 'inside'}],
])('reports %s when the visit %s', (state, _description, fields) => {
  expect(listOccupancies([buildParkedVisit(fields)])).toMatchObject([{state}]);
});

it('orders a visit that is inside before an earlier reservation', () => {
  const visits = [
    buildParkedVisit({id: 'expected'}),
    buildParkedVisit({id: 'inside', state: 'inside', ...TONIGHT}),
  ];

  expect(listOccupancies(visits)).toMatchObject([{visits: [{id: 'inside'}, {id: 'expected'}]}]);
});

it('omits an inactive space that is free', () => {
  expect(listOccupancies([], buildParkingSpace({active: false}))).toEqual([]);
});

it('keeps an inactive space that is occupied', () => {
  const visits = [buildParkedVisit({state: 'inside'})];

  expect(listOccupancies(visits, buildParkingSpace({active: false}))).toHaveLength(1);
});
