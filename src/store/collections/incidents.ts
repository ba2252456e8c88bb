import {createSelector} from '@reduxjs/toolkit';

import {api, type Incident} from '../../api/generated';
import {isStaleRow} from '../../api/listApi';
import type {AppThunk, RootState} from '../types';
import {createCollection} from './createCollection';
import {createFeed} from './createFeed';

export const unresolvedIncidents = createCollection<Incident>({
  resource: 'incidents',
  params: {state: 'unresolved'},
});

export const resolvedIncidentFeed = createFeed<Incident>(
  {resource: 'incidents', params: {state: 'resolved'}},
  ({at}) => at,
);

/** The open incidents followed by the acknowledged ones, each newest first. */
export const selectUnresolvedIncidents = createSelector([unresolvedIncidents.selectRows], rows => {
  const incidents = [...rows].sort((first, second) => Date.parse(second.at) - Date.parse(first.at));
  return [
    ...incidents.filter(({state}) => state === 'open'),
    ...incidents.filter(({state}) => state === 'acknowledged'),
  ];
});

export function selectUnresolvedIncidentCount(state: RootState): number {
  return selectUnresolvedIncidents(state).length;
}

/** Updates every cache entry that can hold `incident`. */
export function cacheIncident(incident: Incident): AppThunk {
  return dispatch => {
    dispatch(unresolvedIncidents.upsertRow(incident));
    dispatch(
      api.util.updateQueryData('getIncident', {id: incident.id}, cachedIncident =>
        isStaleRow(incident, cachedIncident) ? cachedIncident : incident,
      ),
    );
    if (incident.state === 'resolved') {
      dispatch(resolvedIncidentFeed.upsertRow(incident));
    }
  };
}
