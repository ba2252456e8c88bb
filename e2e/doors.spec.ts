import {listRows} from './support/api';
import {test} from './support/doors';
import {expect} from './support/fixtures';
import type {Phone} from './support/Phone';

async function confirmOpening(phone: Phone) {
  await phone.tapButton('Open Pool gate');
  await phone.tapButton('Open now');
}

/** The list recycles its rows, so their DOM order is not their order on screen. */
async function getTopOffset(phone: Phone, text: string) {
  return phone.getText(text).evaluate(element => element.getBoundingClientRect().top);
}

test('sends no open command while the phone is offline', async ({door, phone, api}) => {
  await phone.openTab('Access');
  await phone.getButton('Open Pool gate').waitFor();
  await phone.page.context().setOffline(true);
  await phone.getText('Offline').waitFor();

  await phone.tapButton('Open Pool gate');

  await expect(phone.getText('Needs connection')).toBeVisible();
  await phone.page.context().setOffline(false);
  await phone.getText('Live').waitFor();
  expect(await door.getOpenCount()).toBe(0);
  expect(await listRows(api, '/access-events')).toEqual([]);
});

test('opens a door and shows the event at the top of the history', async ({door, phone}) => {
  await door.sendEvent('denied');
  await phone.openTab('Access');
  await phone.getText('Access denied').waitFor();

  // The toast lasts 2 s, so the page checks for it on each frame, starting before the tap.
  await Promise.all([
    phone.page.waitForFunction(() => document.body.innerText.includes('Pool gate opened')),
    confirmOpening(phone),
  ]);

  await expect(phone.getButton(/Opened remotely/)).toBeInViewport({ratio: 1});
  expect(await getTopOffset(phone, 'Opened remotely')).toBeLessThan(
    await getTopOffset(phone, 'Access denied'),
  );
  expect(await door.getOpenCount()).toBe(1);
});

test('shows a denied card as it happens', async ({door, phone}) => {
  await phone.openTab('Access');
  await phone.getText('No activity yet').waitFor();
  // Without the poll, only the socket can deliver the event.
  await phone.page.route('**/access-events*', route => route.abort());

  await door.sendEvent('denied');

  await expect(phone.getText('Access denied')).toBeVisible();
});

test('reports a controller that refuses', async ({door, phone}) => {
  await door.setMode('refuse');
  await phone.openTab('Access');

  await confirmOpening(phone);

  await expect(phone.getText(/^Pool gate did not open\./)).toBeVisible();
  await expect(phone.getText('Opening failed')).toBeVisible();
});

test('asks to check a door whose controller hangs', async ({door, phone, api}) => {
  await door.setMode('hang');
  await phone.openTab('Access');

  await confirmOpening(phone);

  await expect(phone.getText(/^Pool gate did not confirm\..*check it/)).toBeVisible();
  await expect(phone.getText('Opening not confirmed')).toBeVisible();
  expect(await listRows(api, '/access-events')).toMatchObject([{result: 'failed'}]);
});

test('disables Open when the controller goes offline', async ({door, phone}) => {
  await phone.openTab('Access');

  await door.setMode('offline');

  await expect(phone.getText(/^Offline since/)).toBeVisible();
  await expect(phone.getButton('Open Pool gate')).toBeDisabled();
});
