import type {Unit} from '../api/generated';
import {createSearchFilter} from './search';

const filterUnits = createSearchFilter<Unit>(unit => [
  unit.label,
  unit.contactName,
  ...unit.residents.map(resident => resident.name),
]);

export function hasLabel(unit: Unit, search: string): boolean {
  return unit.label.toLowerCase() === search.trim().toLowerCase();
}

/** Returns the units whose label or residents match `search`, an exact label first. */
export function searchUnits(units: Unit[], search: string): Unit[] {
  const matches = filterUnits(units, search);
  return [
    ...matches.filter(unit => hasLabel(unit, search)),
    ...matches.filter(unit => !hasLabel(unit, search)),
  ];
}

/** Returns the unit that `search` identifies by an exact label or a single match. */
export function findUnambiguousUnit(units: Unit[], search: string): Unit | undefined {
  const [firstMatch, secondMatch] = searchUnits(units, search);
  return firstMatch && (!secondMatch || hasLabel(firstMatch, search)) ? firstMatch : undefined;
}

export function getUnitContactName(unit: Unit): string | undefined {
  return unit.contactName || unit.residents[0]?.name;
}
