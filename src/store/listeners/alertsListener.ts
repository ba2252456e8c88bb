import {listApi} from '../../api/listApi';
import {POLL_INTERVAL_MS} from '../../constants/timing';
import {isAppInBackground} from '../../utils/appState';
import {startInterval} from '../../utils/timers';
import {alertFeed} from '../collections/alerts';
import {cacheIncident, unresolvedIncidents} from '../collections/incidents';
import {persistCollection} from '../collections/persistence';
import type {SiteContext} from '../types';

export function startAlertsListener(context: SiteContext): void {
  const {dispatch, signal, socket} = context;
  persistCollection(unresolvedIncidents, context);
  socket.on('alert', alert => dispatch(alertFeed.upsertRow(alert)));
  socket.on('incident', incident => dispatch(cacheIncident(incident)));
  socket.on('incident_updated', incident => dispatch(cacheIncident(incident)));

  // The tab bar counts unresolved incidents, so they are polled whichever screen is focused.
  startInterval(signal, POLL_INTERVAL_MS, () => {
    if (!isAppInBackground()) {
      dispatch(listApi.util.prefetch('getCollection', unresolvedIncidents.query, {force: true}));
    }
  });
}
