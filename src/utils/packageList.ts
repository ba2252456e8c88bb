import {weakMapMemoize} from '@reduxjs/toolkit';

import type {Package, Unit} from '../api/generated';
import {createSearchFilter} from './search';
import {normalizeTrackingNumber} from './trackingNumber';
import {hasLabel} from './unitSearch';

export function getStateChangeTime(parcel: Package): string {
  return parcel.deliveredAt ?? parcel.receivedAt;
}

const getStateChangeMs = weakMapMemoize((parcel: Package) =>
  Date.parse(getStateChangeTime(parcel)),
);

/** Returns `packages` in the server's order: latest arrival or hand-over first. */
export function sortPackages(packages: Package[]): Package[] {
  return [...packages].sort((first, second) => getStateChangeMs(second) - getStateChangeMs(first));
}

export function findUnitByLabel(unitsById: Record<string, Unit>, search: string): Unit | undefined {
  return Object.values(unitsById).find(unit => hasLabel(unit, search));
}

export function filterByTrackingNumber(packages: Package[], trackingNumber: string): Package[] {
  const number = normalizeTrackingNumber(trackingNumber);
  return number === ''
    ? []
    : packages.filter(parcel => normalizeTrackingNumber(parcel.trackingNumber) === number);
}

/** Creates a filter with the server's rule: a search that equals a unit's label selects that unit. */
export function createPackageFilter(
  unitsById: Record<string, Unit>,
): (packages: Package[], search: string) => Package[] {
  const filterByText = createSearchFilter<Package>(parcel => {
    const unit = unitsById[parcel.unitId];
    return [
      parcel.unitLabel,
      ...(unit ? listResidentNames(unit) : []),
      normalizeTrackingNumber(parcel.trackingNumber),
      parcel.carrier,
      parcel.description,
      parcel.receivedBy,
    ];
  });

  return (packages, search) => {
    const unit = findUnitByLabel(unitsById, search);
    return unit
      ? packages.filter(parcel => parcel.unitId === unit.id)
      : filterByText(packages, search);
  };
}

/** Returns the unit's contact and residents, each once. */
export function listResidentNames({contactName, residents}: Unit): string[] {
  return [...new Set([contactName, ...residents.map(resident => resident.name)])].filter(Boolean);
}
