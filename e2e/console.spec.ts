import {setTimeout as sleep} from 'node:timers/promises';

import type {Page, Route} from '@playwright/test';

import {SERVER_URL} from './support/environment';
import {expect, test} from './support/fixtures';
import type {Account} from './support/Phone';

const ADD_URL = `${SERVER_URL}/console/visits/denylistentry/add/`;
const CLICK_DURATION_MS = 100;
const RESPONSE_DELAY_MS = 1000;

async function openAddPage(page: Page, {email, password}: Account) {
  await page.goto(ADD_URL);
  await page.getByLabel('Email').fill(email);
  await page.getByLabel('Password').fill(password);
  await page.getByRole('button', {name: 'Sign in'}).click();
  await page.waitForURL(ADD_URL);
}

async function delayResponse(route: Route) {
  const response = await route.fetch({maxRedirects: 0});
  await sleep(RESPONSE_DELAY_MS);
  await route.fulfill({response});
}

test('adds one row for a double click on Save', async ({page, site}) => {
  await openAddPage(page, site.accounts.adminUser);
  await page.getByLabel('Name').fill('Víctor Salas');
  await page.getByLabel('Reason').fill('Former contractor');
  await page.route(ADD_URL, delayResponse);

  await page.getByRole('button', {name: 'Save', exact: true}).dblclick({delay: CLICK_DURATION_MS});

  await expect(page.getByText('1 deny list entry')).toBeVisible();
});
