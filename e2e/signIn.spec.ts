import {expect, test} from './support/fixtures';
import {Phone} from './support/Phone';

test.describe('with an unconfigured site', () => {
  test.use({isSiteConfigured: false});

  test('shows Not configured after sign-in', async ({page, site}) => {
    const phone = new Phone(page);

    await phone.signIn(site.accounts.staffUser);

    await expect(phone.getText('Not configured')).toBeVisible();
  });
});

test('stays signed in after a restart', async ({phone, site}) => {
  await phone.waitForStoredSession(site.accounts.staffUser);

  await phone.page.reload();

  await expect(phone.getText('Live')).toBeVisible();
});

test('returns to Sign in after sign-out', async ({phone}) => {
  await phone.signOut();

  await expect(phone.getButton('Sign in')).toBeVisible();
});
