import type {Page} from '@playwright/test';

import type {AlertNotification, NotificationPress} from '../src/services/PushService';
import {listRows} from './support/api';
import {test} from './support/doors';
import {expect} from './support/fixtures';
import {createIntercom} from './support/Intercom';

/** Headless Chromium reports every page as visible, so the test overrides the property. */
function setVisibility(page: Page, visibilityState: DocumentVisibilityState) {
  return page.evaluate(value => {
    Object.defineProperty(document, 'visibilityState', {value, configurable: true});
    document.dispatchEvent(new Event('visibilitychange'));
  }, visibilityState);
}

function listNotifications(page: Page) {
  return page.evaluate(() => window.devPush.listNotifications());
}

async function waitForNotification(page: Page, title: string) {
  const findNotification = async () =>
    (await listNotifications(page)).find(notification => notification.title === title);
  await expect.poll(findNotification).toBeDefined();
  return (await findNotification())!;
}

async function pressNotification(page: Page, press: NotificationPress) {
  await page.evaluate(value => window.devPush.pressNotification(value), press);
  await setVisibility(page, 'visible');
}

test('opens the door in a call answered from the background', async ({
  api,
  door,
  page,
  phone,
  simulator,
  site,
}) => {
  const intercom = await createIntercom(simulator, site, {name: 'Street', accessPointId: door.id});
  await setVisibility(page, 'hidden');

  await intercom.ring();
  const notification = await waitForNotification(page, 'Street');
  await pressNotification(page, {action: 'answer', callId: notification.id});
  await phone.tapButton('Open door');

  await expect
    .poll(() => listRows(api, '/call-logs'))
    .toMatchObject([{outcome: 'answered', doorOpened: true}]);
});

test('the notification of a forced door opens its incident', async ({door, page, phone}) => {
  await setVisibility(page, 'hidden');

  await door.sendEvent('forced');
  const {subject} = (await waitForNotification(page, 'Door forced open')) as AlertNotification;
  await pressNotification(page, {action: 'open', subject});

  await expect(phone.getButton('Acknowledge')).toBeVisible();
});

test('a test ring reaches a hidden page through the server', async ({page, phone}) => {
  await phone.tapButton('Settings');
  // The page still accepts taps. Hiding it after the tap would race with the ring.
  await setVisibility(page, 'hidden');

  await phone.tapButton('Test ring');

  await expect
    .poll(() => listNotifications(page), {timeout: 60_000})
    .toMatchObject([{kind: 'call', title: 'Test ring'}]);
});

test('sign-out clears the push token that sign-in saved', async ({api, secondPhone}) => {
  const getPushToken = async () => (await (await api.get('/auth/profile')).json()).pushToken;
  await expect.poll(getPushToken).not.toBe('');

  await secondPhone.signOut();

  await expect.poll(getPushToken).toBe('');
});

test('a scripted call rings', async ({page, phone}) => {
  await page.evaluate(() => window.devPush.emitRingingCall());

  await expect(phone.getButton('Answer')).toBeVisible();
});
