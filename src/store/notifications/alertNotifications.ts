import type {Alert, PaginatedAlertList} from '../../api/generated';
import {i18n} from '../../i18n';
import {buildAlertText, summarizeMissedAlerts} from '../../utils/alertNotification';
import {isAppInBackground, onAppStateChange} from '../../utils/appState';
import {showToast} from '../../utils/toast';
import {getServerTimeMs} from '../sessionThunks';
import {selectProfile} from '../slices/sessionSlice';
import type {AppThunk, SiteContext} from '../types';
import {AlertHistory} from './AlertHistory';

/** Android drops an app's new notifications, calls included, once it displays 25 to 50. */
const MAX_NOTIFICATIONS_PER_GROUP = 10;

/** Notifies of each alert once, including those that were raised while the socket was closed. */
export function startAlertNotifications(context: SiteContext): void {
  const {dispatch, getState, services, signal, socket} = context;
  const history = new AlertHistory(dispatch(getServerTimeMs()));
  const notificationCounts = {audible: 0, silent: 0};

  function isOwnAction(alert: Alert): boolean {
    return alert.actorId === selectProfile(getState())?.id;
  }

  function showNotification(alert: Alert): void {
    const {isAudible, subjectType, subjectId} = alert;
    const group = isAudible ? 'audible' : 'silent';
    notificationCounts[group] += 1;
    services.pushService.showNotification({
      kind: 'alert',
      // The ids repeat, so a new notification replaces the oldest of its group.
      id: `${group}-${notificationCounts[group] % MAX_NOTIFICATIONS_PER_GROUP}`,
      ...buildAlertText(alert),
      subject: {subjectType, subjectId},
      timestampMs: Date.parse(alert.at),
      isAudible,
    });
  }

  function receiveAlert(alert: Alert): void {
    const isNew = history.recordAlert(alert);
    if (isNew && !isOwnAction(alert) && (alert.isAudible || isAppInBackground())) {
      showNotification(alert);
    }
  }

  async function reportMissedAlerts(): Promise<void> {
    const latestAlerts = await dispatch(fetchLatestAlerts(signal));
    const newAlerts = await history.recordMissedAlerts(latestAlerts);
    const missedAlerts = newAlerts.filter(alert => !isOwnAction(alert));
    const summary = summarizeMissedAlerts(missedAlerts);
    if (isAppInBackground()) {
      missedAlerts.reverse().forEach(showNotification);
    } else if (summary) {
      showToast('warning', i18n.t('notifications.missed.message', {summary}));
    }
  }

  const unsubscribe = services.pushService.onMessage(message => {
    if (message.type === 'alert') {
      receiveAlert(message.alert);
    }
  });
  socket.on('connect', reportMissedAlerts);
  onAppStateChange(signal, appState => {
    if (appState === 'active') {
      reportMissedAlerts();
    }
  });
  signal.addEventListener('abort', () => {
    unsubscribe();
    history.deleteStoredTime();
  });
}

/** Bypasses the query cache, which a reconnect invalidates. A failure resolves to no alerts. */
function fetchLatestAlerts(signal: AbortSignal): AppThunk<Promise<Alert[]>> {
  return async (_dispatch, _getState, {httpClient}) => {
    const {data} = await httpClient.sendAuthenticated<PaginatedAlertList>({url: '/alerts', signal});
    return data?.results ?? [];
  };
}
