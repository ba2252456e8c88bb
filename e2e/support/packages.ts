import type {APIRequestContext} from '@playwright/test';

import type {NewPackageRequest, Package} from '../../src/api/generated';
import type {TestSite} from './fixtures';
import type {Phone} from './Phone';
import {waitForUnitSelection} from './units';

export async function createPackage(
  api: APIRequestContext,
  site: TestSite,
  fields: Partial<NewPackageRequest> = {},
): Promise<Package> {
  const data: NewPackageRequest = {unitId: site.units['1204'].id, carrier: 'DHL', ...fields};
  return (await api.post('/packages', {data})).json();
}

export async function fillNewPackage(phone: Phone) {
  await phone.openTab('Packages');
  await phone.tapButton('New package');
  await phone.getButton('Save').waitFor();
  await phone.fillField('Unit or resident', '803');
  await waitForUnitSelection(phone);
}
