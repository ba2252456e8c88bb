import type {Alert} from '../api/generated';
import {i18n} from '../i18n';
import {describeAlert} from './alerts';
import {joinDetails} from './text';

/** Omits visitor names, visited units and free text, because the lock screen shows the result. */
export function buildAlertText(alert: Alert): {title: string; body: string} {
  const isManual = alert.incidentKind === 'manual';
  const subjectName = i18n.t(isManual ? 'notifications.manualIncident' : 'access.visitor');
  const isAboutVisit = alert.subjectType === 'visit' || alert.incidentSubjectType === 'visit';
  const location = isManual || isAboutVisit ? '' : alert.location;
  return {
    title: describeAlert({...alert, subjectName, location}).title,
    body: location || i18n.t('notifications.openToSee'),
  };
}

/** Counts the missed calls and audible alerts. Returns an empty string if `alerts` has neither. */
export function summarizeMissedAlerts(alerts: Alert[]): string {
  const callCount = alerts.filter(alert => alert.kind === 'missed_call').length;
  const alertCount = alerts.filter(alert => alert.isAudible && alert.kind !== 'missed_call').length;
  return joinDetails(
    callCount > 0 && i18n.t('notifications.missed.calls', {count: callCount}),
    alertCount > 0 && i18n.t('notifications.missed.alerts', {count: alertCount}),
  );
}
