import {execFile} from 'node:child_process';
import {randomBytes, randomUUID} from 'node:crypto';
import {promisify} from 'node:util';

import type {APIRequestContext, Page} from '@playwright/test';

import {SERVER_ENVIRONMENT, SERVER_URL, SIMULATOR_URL} from './support/environment';
import {expect, test} from './support/fixtures';
import {waitForMailLinks} from './support/mail';
import {Phone, type Account} from './support/Phone';
import {fillNewVisit} from './support/visits';

const DESKTOP_VIEWPORT = {width: 1400, height: 1000};
const WINDOWS_ROSTER = Buffer.from(
  'Residentes\r\nDepto;Nombre;Apellido\r\n0101;José;Muñoz\r\n803;Asha;Nair\r\n',
  'latin1',
);

function buildAccount(): Account {
  return {email: `${randomUUID()}@cedar.example`, password: randomBytes(24).toString('base64url')};
}

async function createSite(administratorEmail: string) {
  const options = [
    '--name=Cedar Court',
    '--timezone=America/Santiago',
    '--device-networks=127.0.0.1/32',
    `--administrator-email=${administratorEmail}`,
  ];
  await promisify(execFile)('npm', ['run', '-s', 'manage', '--', 'create_site', ...options], {
    env: {...process.env, ...SERVER_ENVIRONMENT},
  });
}

async function waitForPasswordLink(simulator: APIRequestContext, email: string): Promise<string> {
  const links = await waitForMailLinks(simulator, email);
  return links.find(link => link.includes('/account/password/'))!;
}

async function clickButton(page: Page, name: string) {
  await page.getByRole('button', {name, exact: true}).click();
}

async function clickLink(page: Page, name: string) {
  await page.getByRole('link', {name, exact: true}).click();
  await page.waitForLoadState();
}

async function setPassword(page: Page, link: string, password: string) {
  await page.goto(link);
  await page.getByLabel('New password').first().fill(password);
  await page.getByLabel('New password confirmation').fill(password);
  await clickButton(page, 'Save password');
}

async function importRoster(page: Page) {
  await clickLink(page, 'Import a list');
  await page
    .locator('input[type=file]')
    .setInputFiles({name: 'roster.csv', mimeType: 'text/csv', buffer: WINDOWS_ROSTER});
  await clickButton(page, 'Preview');
  await expect(page.getByRole('cell', {name: 'José Muñoz'})).toBeVisible();
  await clickButton(page, 'Import');
  await clickLink(page, 'Back to the checklist');
}

async function addParkingSpaces(page: Page) {
  await clickLink(page, 'Add spaces');
  await page.getByLabel('Text before the number').fill('V');
  await page.getByLabel('First number').fill('1');
  await page.getByLabel('Last number').fill('12');
  await clickButton(page, 'Add');
  await clickLink(page, 'Back to the checklist');
}

async function addDoor(page: Page) {
  await clickLink(page, 'Add a door');
  await page.getByRole('textbox', {name: /^Name/}).fill('Lobby door');
  await page.getByRole('textbox', {name: /^Address/}).fill(SIMULATOR_URL);
  await page.getByLabel('API token').fill(randomUUID());
  await expect(page.getByLabel('User name')).toBeHidden();
  await clickButton(page, 'Save');
  await clickLink(page, 'Back to the checklist');
}

async function addGuard(page: Page, {email, password}: Account) {
  await clickLink(page, 'Add a staff member');
  await page.getByLabel('Name').fill('Omar Haddad');
  await page.getByLabel('Email').fill(email);
  await page.getByLabel('Password').fill(password);
  await clickButton(page, 'Save');
  await clickLink(page, 'Back to the checklist');
}

test('takes an empty site to its first visit with parking', async ({browser, page, simulator}) => {
  test.slow();
  const administrator = buildAccount();
  const guard = buildAccount();
  const consolePage = await browser.newPage({viewport: DESKTOP_VIEWPORT});
  const phone = new Phone(page);

  await createSite(administrator.email);
  const passwordLink = await waitForPasswordLink(simulator, administrator.email);
  await setPassword(consolePage, passwordLink, administrator.password);
  await importRoster(consolePage);
  await addParkingSpaces(consolePage);
  await addDoor(consolePage);
  await addGuard(consolePage, guard);

  // If this response followed Finish setup, the app would open Home before the tap on Retry.
  const profileResponse = page.waitForResponse(`${SERVER_URL}/auth/profile`);
  await phone.signIn(guard);
  await profileResponse;
  await expect(phone.getText('Not configured')).toBeVisible();

  await clickButton(consolePage, 'Finish setup');
  await expect(consolePage.getByText('Visits today')).toBeVisible();
  await consolePage.close();

  await phone.tapButton('Retry');
  await phone.getText('Live').waitFor();
  await fillNewVisit(phone, {plate: 'AB12CD'});
  await phone.tapButton('Save');

  await expect(phone.getText('Space V1')).toBeVisible();
});
