import {buildParkedVisit, buildSite, buildVisit, NOW} from '../../test/factories';
import {formatEvacuationList} from './evacuationList';

const OPTIONS = {site: buildSite(), nowMs: Date.parse(NOW), isOffline: false};

it('lists visitors in natural unit order with times in the site’s zone', () => {
  const visits = [
    buildParkedVisit({enteredAt: '2027-03-01T14:42:00Z'}),
    buildVisit({visitorName: 'Priya Nair', unitLabel: '803', enteredAt: '2027-03-01T01:10:00Z'}),
  ];

  expect(formatEvacuationList(visits, OPTIONS).split('\n')).toEqual([
    'Evacuation list · Alameda Towers',
    '1 Mar 2027 12:00',
    '2 visitors inside',
    '',
    '1. Priya Nair · Unit 803 · Entered Yesterday 22:10',
    '2. Mateo Díaz · Unit 1204 · Entered 11:42 · AB12CD',
  ]);
});

it('omits document numbers', () => {
  expect(formatEvacuationList([buildVisit({document: 'X1234567'})], OPTIONS)).not.toContain('567');
});

it('ends an offline list with a warning', () => {
  expect(formatEvacuationList([], {...OPTIONS, isOffline: true})).toMatch(/may be missing\.$/);
});
