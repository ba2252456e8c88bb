import {listRows} from './support/api';
import {test} from './support/doors';
import {expect} from './support/fixtures';
import type {Phone} from './support/Phone';

function getProgress(phone: Phone, state: string) {
  return phone.page.getByRole('progressbar', {name: `Status: ${state}`});
}

test('acknowledges and resolves a forced door', async ({door, phone, api}) => {
  await door.sendEvent('forced');
  await phone.openTab('Alerts, 1 unresolved incident');

  await phone.tapButton(/^Door forced open.*Unread/);
  await expect(getProgress(phone, 'Open')).toBeVisible();

  await phone.tapButton('Acknowledge');
  await expect(getProgress(phone, 'Acknowledged')).toBeVisible();

  await phone.tapButton('Resolve');
  await phone.fillField('What was done', 'Latch repaired');
  await phone.tapButton('Mark resolved');
  await expect(getProgress(phone, 'Resolved')).toBeVisible();
  expect(await listRows(api, '/incidents')).toMatchObject([
    {state: 'resolved', note: 'Latch repaired'},
  ]);
});

test('shows the snapshot of a forced door’s camera', async ({door, phone, simulator, site}) => {
  await simulator.post('/cameras/', {
    data: {siteId: site.id, name: 'Pool camera', accessPointId: door.id},
  });
  await door.sendEvent('forced');
  await phone.openTab('Alerts');

  await phone.tapButton(/^Door forced open.*Unread/);

  await expect(phone.page.getByAltText('Camera picture')).toHaveJSProperty('naturalWidth', 640);
});

test('shows a reported incident on another phone', async ({phone, secondPhone}) => {
  await secondPhone.openTab('Alerts');
  await phone.openTab('Alerts');

  await phone.getButton('Report incident').first().click();
  await phone.fillField('What happened', 'Water leak');
  await phone.fillField('Where (optional)', 'Garage');
  await phone.tapButton('Send report');

  await expect(secondPhone.getButton(/^Acknowledge: Water leak · Garage/)).toBeVisible();
});
