import {buildUnit} from '../../test/factories';
import {findUnambiguousUnit} from './unitSearch';

const units = [
  buildUnit({label: '1101', residents: [{id: 'resident', name: 'Inés Muñoz', phone: ''}]}),
  buildUnit({label: '101'}),
];

it.each([
  ['101', '101'],
  ['munoz', '1101'],
  ['10', undefined],
  ['999', undefined],
])('search %s selects unit %s', (search, expectedLabel) => {
  expect(findUnambiguousUnit(units, search)?.label).toBe(expectedLabel);
});
