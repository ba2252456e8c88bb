import {addTagTypes, api} from '../../api/generated';
import {MINUTE_MS} from '../../constants/timing';
import {onAppStateChange} from '../../utils/appState';
import {startInterval} from '../../utils/timers';
import {selectConnectionStatus} from '../slices/connectionSlice';
import type {SiteContext} from '../types';

/** Units and other console data have no socket event. A refetch also evicts outdated rows. */
const REFETCH_INTERVAL_MS = 10 * MINUTE_MS;

/** Refetches the subscribed queries and the profile whenever socket events may have been missed. */
export function startRefetchListener({
  dispatch,
  signal,
  socket,
  startListening,
}: SiteContext): void {
  function refetchProfile(): void {
    dispatch(api.util.prefetch('getProfile', undefined, {force: true}));
  }

  function refetchAll(): void {
    dispatch(api.util.invalidateTags(addTagTypes.filter(tag => tag !== 'auth')));
    refetchProfile();
  }

  startListening({
    predicate: (_action, state, previousState) =>
      selectConnectionStatus(state) === 'live' && selectConnectionStatus(previousState) !== 'live',
    effect: refetchAll,
  });

  socket.on('connect_error', error => {
    if (error.message === 'site_not_configured') {
      refetchProfile();
    }
  });

  onAppStateChange(signal, appState => {
    if (appState === 'active') {
      refetchAll();
    }
  });

  startInterval(signal, REFETCH_INTERVAL_MS, refetchAll);
}
