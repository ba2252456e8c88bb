import type {Alert} from '../api/generated';
import {i18n} from '../i18n';
import type {StackParams} from '../types/routes';
import type {Summary} from '../types/summary';
import {EVENT_APPEARANCES} from './accessEvents';
import {describeIncident} from './incidents';
import {joinDetails} from './text';

/** The arguments of `navigate`. */
type Route = {[Name in keyof StackParams]: [Name, StackParams[Name]]}[keyof StackParams];

export function getAlertRoute({
  subjectType,
  subjectId,
}: Pick<Alert, 'subjectType' | 'subjectId'>): Route {
  switch (subjectType) {
    case 'access_event':
      return ['AccessEventDetail', {eventId: subjectId}];
    case 'call_log':
      return ['CallDetail', {callId: subjectId}];
    case 'camera':
      return ['CameraPlayer', {cameraId: subjectId}];
    case 'incident':
      return ['IncidentDetail', {incidentId: subjectId}];
    case 'visit':
      return ['VisitDetail', {visitId: subjectId}];
    case 'access_point':
    case 'intercom':
      return ['Home', {screen: 'Access'}];
  }
}

export function describeAlert(alert: Alert): Summary {
  const {kind, location, actorName} = alert;
  const name = alert.subjectName || i18n.t('access.visitor');
  switch (kind) {
    case 'incident_raised':
      return describeIncidentAlert(alert);
    case 'incident_resolved': {
      const {title, detail} = describeIncidentAlert(alert);
      return {icon: 'check', tone: 'success', title: i18n.t('alerts.resolved', {title}), detail};
    }
    case 'missed_call':
      return {
        icon: 'phone-missed-outline',
        tone: 'danger',
        title: i18n.t('alerts.missedCall'),
        detail: location,
      };
    case 'overstay':
      return {
        icon: 'clock-alert-outline',
        tone: 'warning',
        title: i18n.t('alerts.overstay', {name}),
        detail: i18n.t('common.unit', {label: location}),
      };
    default:
      return {
        ...EVENT_APPEARANCES[kind],
        title: i18n.t(`access.event.${kind}`, {name}),
        detail: joinDetails(location, actorName),
      };
  }
}

function describeIncidentAlert(alert: Alert): Summary {
  const summary = describeIncident({
    kind: alert.incidentKind ?? 'manual',
    // For a manual incident, the server sends its title as `subjectName`.
    title: alert.subjectName,
    subjectType: alert.incidentSubjectType,
    subjectName: alert.subjectName,
    location: alert.location,
  });
  return {...summary, detail: joinDetails(summary.detail, alert.actorName)};
}
