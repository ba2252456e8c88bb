import type {Incident} from '../api/generated';
import {i18n} from '../i18n';
import type {Appearance, Summary} from '../types/summary';
import {formatInstant, type SiteDay} from './siteTime';
import {joinDetails} from './text';

type IncidentFields = Pick<Incident, 'kind' | 'title' | 'subjectType' | 'subjectName' | 'location'>;

const INCIDENT_APPEARANCES: Record<Incident['kind'], Appearance> = {
  forced_door: {icon: 'alert-outline', tone: 'danger'},
  deny_list_match: {icon: 'account-cancel-outline', tone: 'danger'},
  device_offline: {icon: 'lan-disconnect', tone: 'warning'},
  credentials_rejected: {icon: 'key-alert-outline', tone: 'warning'},
  manual: {icon: 'clipboard-alert-outline', tone: 'info'},
};

export function describeIncident(incident: IncidentFields): Summary {
  const {kind, location, subjectName} = incident;
  return {
    ...INCIDENT_APPEARANCES[kind],
    title: getIncidentTitle(incident),
    detail:
      kind === 'deny_list_match'
        ? joinDetails(subjectName, location && i18n.t('common.unit', {label: location}))
        : location,
  };
}

/** Adds the time and the number of occurrences to the detail. */
export function describeIncidentWithTime(incident: Incident, today: SiteDay): Summary {
  const {at, occurrenceCount} = incident;
  const summary = describeIncident(incident);
  const occurrences =
    occurrenceCount > 1 && i18n.t('incidents.occurrences', {total: occurrenceCount});
  return {...summary, detail: joinDetails(summary.detail, formatInstant(at, today), occurrences)};
}

/** The stored `title` of an automatic incident is in the site's language, not the user's. */
function getIncidentTitle({kind, subjectType, title}: IncidentFields): string {
  switch (kind) {
    case 'manual':
      return title;
    case 'device_offline':
    case 'credentials_rejected': {
      const device = subjectType === 'camera' || subjectType === 'intercom' ? subjectType : 'door';
      return i18n.t(`incidents.kind.${kind}.${device}`);
    }
    default:
      return i18n.t(`incidents.kind.${kind}`);
  }
}
