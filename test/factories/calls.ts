import type {CallLog} from '../../src/api/generated';
import {NOW} from '.';

/** A call that starts to ring at NOW. */
export function buildCallLog(fields: Partial<CallLog> = {}): CallLog {
  return {
    id: 'call',
    siteId: 'site',
    intercomId: 'intercom',
    intercomName: 'Main entrance',
    accessPointId: 'door',
    cameraId: null,
    hasDisplay: false,
    state: 'ringing',
    outcome: null,
    endReason: null,
    startedAt: NOW,
    expiresAt: '2027-03-01T15:00:30.000Z',
    answeredAt: null,
    endedAt: null,
    answeredBy: null,
    answeredByName: null,
    declinedBy: [],
    doorOpened: false,
    offer: {sdp: 'v=0 offer', iceServers: []},
    ...fields,
  };
}

export function buildAnsweredCallLog(fields: Partial<CallLog> = {}): CallLog {
  return buildCallLog({
    state: 'active',
    outcome: 'answered',
    answeredAt: '2027-03-01T15:00:05.000Z',
    answeredBy: 'other-user',
    answeredByName: 'Diego Soto',
    offer: null,
    ...fields,
  });
}

export function buildCompletedCallLog(fields: Partial<CallLog> = {}): CallLog {
  return buildAnsweredCallLog({
    state: 'ended',
    endReason: 'intercom_hangup',
    endedAt: '2027-03-01T15:01:17.000Z',
    ...fields,
  });
}

export function buildMissedCallLog(fields: Partial<CallLog> = {}): CallLog {
  return buildCallLog({
    state: 'ended',
    outcome: 'missed',
    endReason: 'timeout',
    endedAt: '2027-03-01T15:00:30.000Z',
    offer: null,
    ...fields,
  });
}
