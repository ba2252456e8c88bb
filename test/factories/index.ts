import type {Site, StaffUser, Unit, Visit} from '../../src/api/generated';

/** The time at which each test starts: 12:00 in the site's time zone. */
export const NOW = '2027-03-01T15:00:00.000Z';

let lastId = 0;

export function generateId(prefix: string): string {
  lastId += 1;
  return `${prefix}-${lastId}`;
}

export function buildSite(fields: Partial<Site> = {}): Site {
  return {
    id: 'site',
    name: 'Alameda Towers',
    timezone: 'America/Santiago',
    configured: true,
    createdAt: NOW,
    ...fields,
  };
}

export function buildProfile(fields: Partial<StaffUser> = {}): StaffUser {
  return {
    id: 'user',
    siteId: 'site',
    site: buildSite(),
    name: 'Camila Rojas',
    email: 'camila@example.com',
    role: 'staff',
    active: true,
    pushToken: '',
    ...fields,
  };
}

export function buildUnit(fields: Partial<Unit> = {}): Unit {
  const label = fields.label ?? '1204';
  return {
    id: `unit-${label}`,
    siteId: 'site',
    label,
    contactName: 'Andrés Díaz',
    instructions: '',
    residents: [],
    ...fields,
  };
}

export function buildVisit(fields: Partial<Visit> = {}): Visit {
  return {
    id: generateId('visit'),
    siteId: 'site',
    kind: 'walkin',
    visitorName: 'Mateo Díaz',
    document: '',
    unitId: 'unit-1204',
    unitLabel: '1204',
    reason: '',
    startAt: NOW,
    endAt: '2027-03-01T17:00:00.000Z',
    state: 'expected',
    enteredAt: null,
    leftAt: null,
    needsParking: false,
    plate: '',
    plateNorm: '',
    parkingSpaceId: null,
    parkingSpaceLabel: null,
    parkingIssue: 'none',
    passCode: '',
    createdBy: 'user',
    createdByName: 'Camila Rojas',
    registeredAt: NOW,
    updatedAt: NOW,
    ...fields,
  };
}

export function buildParkedVisit(fields: Partial<Visit> = {}): Visit {
  return buildVisit({
    needsParking: true,
    plate: 'ab-12 cd',
    plateNorm: 'AB12CD',
    parkingSpaceId: 'space-1',
    parkingSpaceLabel: 'V1',
    ...fields,
  });
}
