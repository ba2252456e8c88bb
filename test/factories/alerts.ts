import type {Alert, Incident} from '../../src/api/generated';
import {generateId, NOW} from '.';

export function buildAlert(fields: Partial<Alert> = {}): Alert {
  return {
    id: generateId('alert'),
    siteId: 'site',
    kind: 'denied',
    subjectType: 'access_event',
    subjectId: 'access-event',
    subjectName: '',
    location: 'Main entrance',
    actorId: null,
    actorName: null,
    incidentKind: null,
    incidentSubjectType: null,
    isAudible: false,
    at: NOW,
    ...fields,
  };
}

export function buildIncident(fields: Partial<Incident> = {}): Incident {
  return {
    id: generateId('incident'),
    siteId: 'site',
    kind: 'forced_door',
    source: 'access',
    title: 'Door forced open',
    description: '',
    location: 'Pool gate',
    at: NOW,
    occurrenceCount: 1,
    subjectType: 'access_point',
    subjectId: 'access-point',
    subjectName: 'Pool gate',
    cameraId: null,
    snapshotUrl: null,
    state: 'open',
    reportedById: null,
    reportedByName: null,
    acknowledgedById: null,
    acknowledgedByName: null,
    acknowledgedAt: null,
    resolvedById: null,
    resolvedByName: null,
    resolvedAt: null,
    note: '',
    updatedAt: NOW,
    ...fields,
  };
}
