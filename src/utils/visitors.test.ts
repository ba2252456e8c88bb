import {buildParkedVisit, buildVisit} from '../../test/factories';
import {searchVisitors} from './visitors';

it.each(['ab12', 'AB-12 cd', 'DIAZ mateo', 'teo'])('finds a visit by %s', search => {
  const visit = buildParkedVisit();

  expect(searchVisitors([visit, buildVisit({visitorName: 'Owen Clarke'})], search)).toEqual([
    visit,
  ]);
});
