import {buildAlert} from '../../test/factories/alerts';
import type {Alert} from '../api/generated';
import {describeAlert, getAlertRoute} from './alerts';

it.each<[Partial<Alert>, string]>([
  [{kind: 'visitor_entry', subjectName: 'Mateo Díaz'}, 'Mateo Díaz entered'],
  [{kind: 'visitor_exit', subjectName: ''}, 'Visitor left'],
  [{kind: 'remote_open_unconfirmed'}, 'Opening not confirmed'],
  [{kind: 'missed_call'}, 'Missed call'],
  [
    {kind: 'incident_raised', incidentKind: 'device_offline', incidentSubjectType: 'camera'},
    'Camera offline',
  ],
  [{kind: 'incident_resolved', incidentKind: 'manual', subjectName: 'Leak'}, 'Resolved: Leak'],
])('titles the alert %j', (fields, expectedTitle) => {
  expect(describeAlert(buildAlert(fields)).title).toBe(expectedTitle);
});

it('names the visitor and unit of a deny list match', () => {
  const alert = buildAlert({
    kind: 'incident_raised',
    incidentKind: 'deny_list_match',
    subjectName: 'Mateo Díaz',
    location: '1204',
  });

  expect(describeAlert(alert).detail).toBe('Mateo Díaz · Unit 1204');
});

it.each([
  ['access_event', ['AccessEventDetail', {eventId: 'subject'}]],
  ['call_log', ['CallDetail', {callId: 'subject'}]],
  ['incident', ['IncidentDetail', {incidentId: 'subject'}]],
  ['visit', ['VisitDetail', {visitId: 'subject'}]],
] as const)('routes subjectType %s', (subjectType, expectedRoute) => {
  expect(getAlertRoute({subjectType, subjectId: 'subject'})).toEqual(expectedRoute);
});
