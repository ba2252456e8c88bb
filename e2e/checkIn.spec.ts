import type {APIRequestContext, Page} from '@playwright/test';

import {listRows} from './support/api';
import {SERVER_URL} from './support/environment';
import {expect, test} from './support/fixtures';
import {waitForMailLinks} from './support/mail';
import {presentBarcode} from './support/scanner';
import {createVisit, getTimestampInHours} from './support/visits';

async function inviteFromMail(page: Page, simulator: APIRequestContext, address: string) {
  await page.goto(`${SERVER_URL}/residents/`);
  await page.getByLabel('Email').fill(address);
  await page.getByRole('button', {name: 'Email me a sign-in link'}).click();

  const [signInLink] = await waitForMailLinks(simulator, address);
  await page.goto(signInLink);
  await page.getByRole('button', {name: 'Sign in'}).click();
  await page.getByRole('link', {name: 'Invite a visitor'}).click();
  await page.getByLabel(/Visitor.s name/).fill('Hannah Weber');
  await page.getByRole('button', {name: 'Create pass'}).click();
  return (await page.locator('.pass-code').innerText()).replace(/\W/g, '');
}

test('admits a visitor invited from the resident’s mail with two taps', async ({
  phone,
  api,
  site,
  simulator,
  browser,
}) => {
  const residentPage = await browser.newPage();
  const passCode = await inviteFromMail(residentPage, simulator, site.units['410'].residentEmail);
  await residentPage.close();

  await phone.tapButton('Scan pass');
  await presentBarcode(phone, `LINTEL:${passCode}`);
  await phone.tapButton('Mark entry');

  await expect(phone.getButton('Mark exit')).toBeVisible();
  expect(await listRows(api, '/visits')).toMatchObject([
    {visitorName: 'Hannah Weber', unitLabel: '410', state: 'inside'},
  ]);
});

test('admits a returning visitor with three taps and three letters', async ({phone, api, site}) => {
  await createVisit(api, site, {
    startAt: getTimestampInHours(-200),
    endAt: getTimestampInHours(-198),
  });

  await phone.tapButton('New visit');
  await expect(phone.page.getByRole('textbox', {name: 'Name', exact: true})).toBeFocused();
  await phone.page.keyboard.type('mat');
  await phone.tapButton(/^Mateo Díaz/);
  await phone.tapButton('Save and mark entry');

  await expect(phone.getButton('Mark exit')).toBeVisible();
  expect(await listRows(api, '/visits')).toMatchObject([
    {visitorName: 'Mateo Díaz', unitLabel: '1204', state: 'inside'},
  ]);
});

test('mails the resident when the visitor enters', async ({api, site, simulator}) => {
  const unit = site.units['1204'];
  const visit = await createVisit(api, site);

  await api.post(`/visits/${visit.id}/entry`);

  expect(await waitForMailLinks(simulator, unit.residentEmail)).toContain(
    `${SERVER_URL}/residents/units/${unit.id}/`,
  );
});
