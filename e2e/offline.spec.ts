import {listRows} from './support/api';
import {SERVER_URL} from './support/environment';
import {expect, test as base} from './support/fixtures';
import {fillNewPackage} from './support/packages';
import type {Phone} from './support/Phone';
import {ServerConnection} from './support/ServerConnection';
import {fillNewVisit, getTimestampInHours} from './support/visits';

const test = base.extend<{connection: ServerConnection}>({
  connection: [
    async ({page}, provide) => {
      const connection = new ServerConnection();
      await connection.interceptPage(page);
      await provide(connection);
    },
    // An automatic fixture is set up before `phone` signs in.
    {auto: true},
  ],
});

async function disconnectPhone(phone: Phone, connection: ServerConnection) {
  // Proves that the units are cached before the server becomes unreachable.
  await phone.tapButton('New visit');
  await expect(phone.page.getByRole('option', {name: /^803/})).toBeAttached();
  await phone.tapButton('Back');
  await connection.blockTraffic();
  await phone.getText('Offline').waitFor();
}

async function reconnectAndReplay(phone: Phone, connection: ServerConnection) {
  connection.allowTraffic();
  await expect(phone.getText('Live')).toBeVisible();
  await expect(phone.getButton(/\d+ change/)).toBeHidden();
}

test('stores each write of an offline shift once, with its original time', async ({
  phone,
  connection,
  api,
}) => {
  await disconnectPhone(phone, connection);
  await fillNewVisit(phone);
  await phone.tapButton('Save');
  await phone.tapButton('Mark entry');
  await phone.tapButton('Mark exit');
  await phone.tapButton('Back');
  await fillNewPackage(phone);
  await phone.tapButton('Add a photo');
  await phone.tapButton('Take photo');
  await phone.tapButton('Save');
  await phone.tapButton(/Unit 803/);
  await phone.tapButton('Hand over');
  await phone.fillField('Receiver’s name', 'Ana Soto');
  await phone.tapButton('Hand over 1 package');
  await phone.getText('Handed to Ana Soto').waitFor();

  await phone.page.reload();
  await expect(phone.getButton('6 changes will be sent when you reconnect')).toBeVisible();
  const reconnectedAtMs = Date.now();
  // The banner closes before the photo's upload ends.
  const photoResponse = phone.page.waitForResponse(
    response => response.request().method() === 'PUT',
  );
  await reconnectAndReplay(phone, connection);
  await photoResponse;

  const visits = await listRows(api, '/visits');
  const packages = await listRows(api, '/packages');
  expect(visits).toMatchObject([{visitorName: 'Tomás Silva', state: 'left'}]);
  expect(packages).toMatchObject([{receivedBy: 'Ana Soto', photoUrl: expect.any(String)}]);
  expect(await listRows(api, '/access-events')).toHaveLength(2);
  const [{registeredAt, enteredAt, leftAt}] = visits;
  const [{receivedAt, deliveredAt}] = packages;
  const timesMs = [registeredAt, enteredAt, leftAt, receivedAt, deliveredAt].map(Date.parse);
  expect(Math.max(...timesMs)).toBeLessThan(reconnectedAtMs);
});

test('retries the parking of an offline visit after the replay', async ({phone, connection}) => {
  await disconnectPhone(phone, connection);
  await fillNewVisit(phone, {plate: 'AB12CD'});
  await phone.tapButton('Save');
  await phone.tapButton('Save without parking');
  await phone.getButton('Mark entry').waitFor();
  await expect(phone.getText('Unconfirmed')).toBeVisible();

  connection.allowTraffic();
  await expect(phone.getText('Not sent yet')).toBeHidden();
  await phone.tapButton('Retry parking');

  await expect(phone.getText('Space A')).toBeVisible();
});

test('stores a package once when its response is lost', async ({phone, api}) => {
  await phone.page.route(
    `${SERVER_URL}/packages`,
    async route => {
      await route.fetch();
      await route.abort();
    },
    {times: 1},
  );
  await fillNewPackage(phone);
  const replayResponse = phone.page.waitForResponse(`${SERVER_URL}/packages`);

  await phone.tapButton('Save');

  expect((await replayResponse).status()).toBe(200);
  expect(await listRows(api, '/packages')).toHaveLength(1);
});

test('records the server’s time on a phone whose clock is an hour behind', async ({
  phone,
  connection,
  api,
  site,
}) => {
  await phone.waitForStoredSession(site.accounts.staffUser);
  await phone.page.clock.setSystemTime(getTimestampInHours(-1));
  await phone.page.reload();
  await phone.getText('Live').waitFor();
  await disconnectPhone(phone, connection);

  await fillNewPackage(phone);
  await phone.tapButton('Save');
  await phone.getButton(/1 change/).waitFor();
  await reconnectAndReplay(phone, connection);

  const [{receivedAt}] = await listRows(api, '/packages');
  expect(Date.parse(receivedAt)).toBeGreaterThan(Date.parse(getTimestampInHours(-0.1)));
});
