import type {Package, Unit} from '../api/generated';
import {createSearchFilter, splitSearchWords} from './search';

/** Returns `packages` in the server's order: latest arrival or hand-over first. */
export function sortPackages(packages: Package[]): Package[] {
  return packages
    .map(parcel => ({parcel, changedAtMs: Date.parse(parcel.deliveredAt ?? parcel.receivedAt)}))
    .sort((first, second) => second.changedAtMs - first.changedAtMs)
    .map(({parcel}) => parcel);
}

/** Creates a filter with the server's rule: a search that equals a unit's label selects that unit. */
export function createPackageFilter(
  unitsById: Record<string, Unit>,
): (packages: Package[], search: string) => Package[] {
  const unitLabels = new Set(Object.values(unitsById).map(unit => unit.label.toLowerCase()));
  const filterByText = createSearchFilter<Package>(parcel => {
    const unit = unitsById[parcel.unitId];
    return [
      parcel.unitLabel,
      ...(unit ? listResidentNames(unit) : []),
      splitSearchWords(parcel.trackingNumber).join(''),
      parcel.carrier,
      parcel.description,
      parcel.receivedBy,
    ];
  });

  return (packages, search) => {
    const label = search.trim().toLowerCase();
    return unitLabels.has(label)
      ? packages.filter(parcel => parcel.unitLabel.toLowerCase() === label)
      : filterByText(packages, search);
  };
}

/** Returns the unit's contact and residents, each once. */
export function listResidentNames({contactName, residents}: Unit): string[] {
  return [...new Set([contactName, ...residents.map(resident => resident.name)])].filter(Boolean);
}
