import type {AccessEvent, AccessPoint} from '../../src/api/generated';
import {generateId, NOW} from '.';

export function buildAccessPoint(fields: Partial<AccessPoint> = {}): AccessPoint {
  return {
    id: generateId('access-point'),
    siteId: 'site',
    name: 'Main entrance',
    type: 'door',
    active: true,
    isDefault: false,
    cameraId: null,
    online: true,
    offlineSince: null,
    updatedAt: NOW,
    ...fields,
  };
}

export function buildAccessEvent(fields: Partial<AccessEvent> = {}): AccessEvent {
  return {
    id: generateId('access-event'),
    siteId: 'site',
    accessPointId: 'access-point',
    accessPointName: 'Main entrance',
    kind: 'remote_open',
    result: 'ok',
    failureReason: null,
    incidentId: null,
    actorId: null,
    actorName: null,
    visitId: null,
    visitorName: null,
    at: NOW,
    ...fields,
  };
}
