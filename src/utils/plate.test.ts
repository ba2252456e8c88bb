import {isValidPlate, normalizePlate} from './plate';

it.each([
  ['ab-12 cd', 'AB12CD'],
  ['BB·BB·10', 'BBBB10'],
  ['gö–ab 123', 'GÖAB123'],
])('normalizes %s to %s', (plate, expected) => {
  expect(normalizePlate(plate)).toBe(expected);
});

it.each([
  ['GÖ-AB 123', true],
  ['A-B-1', false],
  ['ABCDE123456', false],
  ['AB/12', false],
])('validates %s as %s', (plate, expected) => {
  expect(isValidPlate(plate)).toBe(expected);
});
