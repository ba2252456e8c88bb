import type {Intercom, ShiftNote} from '../../src/api/generated';
import {generateId, NOW} from '.';

/** A note by a user other than the one of `buildProfile`. */
export function buildShiftNote(fields: Partial<ShiftNote> = {}): ShiftNote {
  return {
    id: generateId('note'),
    siteId: 'site',
    text: 'Lift B is out of service.',
    authorId: 'second-user',
    authorName: 'Diego Soto',
    createdAt: NOW,
    confirmations: [],
    ...fields,
  };
}

export function buildConfirmedShiftNote(fields: Partial<ShiftNote> = {}): ShiftNote {
  const confirmations = [{userId: 'user', userName: 'Camila Rojas', confirmedAt: NOW}];
  return buildShiftNote({confirmations, ...fields});
}

export function buildIntercom(fields: Partial<Intercom> = {}): Intercom {
  return {
    id: generateId('intercom'),
    siteId: 'site',
    name: 'Main entrance',
    accessPointId: null,
    cameraId: null,
    hasDisplay: false,
    online: true,
    ...fields,
  };
}
