import {expect, test} from './support/fixtures';
import {createVisit} from './support/visits';

test('updates a space from reservation to exit', async ({phone, api, site}) => {
  await phone.tapButton('Parking');
  await expect(phone.page.getByLabel('Free: 2')).toBeVisible();

  const visit = await createVisit(api, site, {plate: 'AB12CD'});
  await expect(phone.getButton(/Space A/)).toContainText(/Reserved.*AB12CD/);

  await api.post(`/visits/${visit.id}/entry`, {data: {}});
  await expect(phone.getButton(/Space A/)).toContainText(/Occupied.*AB12CD/);

  await api.post(`/visits/${visit.id}/exit`, {data: {}});
  await expect(phone.page.getByLabel('Free: 2')).toBeVisible();
});

test('occupies a space when its visit is opened and entered offline', async ({
  phone,
  api,
  site,
}) => {
  await createVisit(api, site, {plate: 'AB12CD'});
  await phone.tapButton('Parking');
  await expect(phone.getButton(/Space A/)).toBeVisible();
  await phone.page.context().setOffline(true);

  await phone.tapButton(/Space A/);
  await phone.tapButton('Mark entry');
  await expect(phone.getButton('Mark exit')).toBeVisible();
  await phone.tapButton('Back');

  await expect(phone.getButton(/Space A/)).toContainText('Occupied');
});
