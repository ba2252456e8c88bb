import {createSelector} from '@reduxjs/toolkit';

import type {AccessPoint} from '../../api/generated';
import type {RootState} from '../types';
import {createCollection} from './createCollection';

export const accessPoints = createCollection<AccessPoint>({resource: 'access-points'});

/** Sorted by name, so that a live update never moves an Open button. */
export const selectActiveAccessPoints = createSelector([accessPoints.selectRows], rows =>
  rows
    .filter(accessPoint => accessPoint.active)
    .sort((first, second) => first.name.localeCompare(second.name, undefined, {numeric: true})),
);

/** Returns the default barrier if `needsParking` and the site has one, or else the default door. */
export function selectLinkedDoor(state: RootState, needsParking: boolean): AccessPoint | undefined {
  const defaults = selectActiveAccessPoints(state).filter(({isDefault}) => isDefault);
  const barrier = defaults.find(({type}) => type === 'barrier');
  const door = defaults.find(({type}) => type === 'door');
  return needsParking && barrier ? barrier : door;
}
