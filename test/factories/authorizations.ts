import type {RecurringAuthorization} from '../../src/api/generated';

export function buildAuthorization(
  fields: Partial<RecurringAuthorization> = {},
): RecurringAuthorization {
  return {
    id: 'authorization',
    siteId: 'site',
    visitorName: 'Rosa Contreras',
    document: '',
    plate: '',
    plateNorm: '',
    unitId: 'unit-1204',
    unitLabel: '1204',
    reason: 'Cleaning',
    weekdays: [1],
    startTime: null,
    endTime: null,
    validFrom: '2027-01-01',
    validUntil: null,
    ...fields,
  };
}
