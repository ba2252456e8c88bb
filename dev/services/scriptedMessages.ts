import {SECOND_MS} from '../../src/constants/timing';
import type {PushMessage} from '../../src/services/PushService';

// The server has no rows for these messages. The simulators create calls and incidents that it has.

export function buildRingingCallMessage(): PushMessage {
  return {
    type: 'call',
    call: {
      id: crypto.randomUUID(),
      siteId: crypto.randomUUID(),
      intercomId: crypto.randomUUID(),
      intercomName: 'Scripted intercom',
      accessPointId: null,
      cameraId: null,
      hasDisplay: false,
      state: 'ringing',
      outcome: null,
      endReason: null,
      startedAt: new Date().toISOString(),
      expiresAt: new Date(Date.now() + 30 * SECOND_MS).toISOString(),
      answeredAt: null,
      endedAt: null,
      answeredBy: null,
      answeredByName: null,
      declinedBy: [],
      doorOpened: false,
      offer: null,
    },
  };
}

export function buildForcedDoorMessage(): PushMessage {
  return {
    type: 'alert',
    alert: {
      id: crypto.randomUUID(),
      siteId: crypto.randomUUID(),
      kind: 'forced',
      subjectType: 'incident',
      subjectId: crypto.randomUUID(),
      subjectName: 'Scripted door',
      location: 'Scripted door',
      actorId: null,
      actorName: null,
      incidentKind: 'forced_door',
      incidentSubjectType: 'access_point',
      isAudible: true,
      at: new Date().toISOString(),
    },
  };
}
