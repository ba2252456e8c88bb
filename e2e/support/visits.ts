import type {APIRequestContext} from '@playwright/test';

import type {NewVisitRequest, Visit} from '../../src/api/generated';
import type {TestSite} from './fixtures';
import type {Phone} from './Phone';
import {waitForUnitSelection} from './units';

export function getTimestampInHours(hourCount: number): string {
  return new Date(Date.now() + hourCount * 3_600_000).toISOString();
}

export async function createVisit(
  api: APIRequestContext,
  site: TestSite,
  fields: Partial<NewVisitRequest> = {},
): Promise<Visit> {
  const data: NewVisitRequest = {
    visitorName: 'Mateo Díaz',
    unitId: site.units['1204'].id,
    startAt: getTimestampInHours(0),
    endAt: getTimestampInHours(2),
    needsParking: fields.plate !== undefined,
    ...fields,
  };
  return (await api.post('/visits', {data})).json();
}

export async function fillNewVisit(phone: Phone, {plate}: {plate?: string} = {}) {
  await phone.tapButton('New visit');
  await phone.fillField('Name', 'Tomás Silva');
  await phone.fillField('Unit or resident', '803');
  await waitForUnitSelection(phone);
  if (plate !== undefined) {
    await phone.page.getByRole('switch', {name: 'Needs parking'}).click();
    await phone.fillField('Licence plate', plate);
  }
}
