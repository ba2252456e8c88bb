import {listRows} from './support/api';
import {expect, test} from './support/fixtures';
import {createPackage, fillNewPackage} from './support/packages';
import {presentBarcode} from './support/scanner';
import {waitForUnitSelection} from './support/units';

test('hands over a package to a named receiver', async ({phone, api, site}) => {
  await createPackage(api, site);
  await phone.openTab('Packages');

  await phone.tapButton(/Unit 1204/);
  await phone.tapButton('Hand over');
  await phone.fillField('Receiver’s name', 'Ana Soto');
  await phone.tapButton('Hand over 1 package');

  await expect(phone.getText('Handed to Ana Soto')).toBeVisible();
  expect(await listRows(api, '/packages')).toMatchObject([
    {state: 'delivered', receivedBy: 'Ana Soto', deliveredAt: expect.any(String)},
  ]);
});

test('receives a package with a carrier and a photo in five taps', async ({phone, api, site}) => {
  await createPackage(api, site, {carrier: 'DHL'});
  await phone.openTab('Packages');

  await phone.tapButton('New package');
  await expect(phone.page.getByRole('searchbox', {name: 'Unit or resident'})).toBeFocused();
  await phone.page.keyboard.type('803');
  await waitForUnitSelection(phone);
  await phone.page.getByRole('radio', {name: 'DHL'}).click();
  await phone.tapButton('Add a photo');
  await phone.tapButton('Take photo');
  await phone.tapButton('Save');

  await expect
    .poll(() => listRows(api, '/packages?search=803'))
    .toMatchObject([{carrier: 'DHL', state: 'received', photoUrl: expect.any(String)}]);
});

test('finds a scanned package on a second phone', async ({phone, secondPhone}) => {
  await fillNewPackage(phone);
  await phone.tapButton('Scan the label');
  await presentBarcode(phone, '1Z999AA10123456784');
  await phone.tapButton('Save');

  await secondPhone.openTab('Packages');
  await expect(secondPhone.getButton(/Unit 803.*UPS/)).toBeVisible();
  await secondPhone.tapButton('Find by barcode');
  await presentBarcode(secondPhone, '1Z999AA10123456784');

  await expect(secondPhone.getButton('Hand over')).toBeVisible();
});
