import {test as base, type APIRequestContext} from '@playwright/test';

import {SERVER_URL, SIMULATOR_URL} from './environment';
import {Phone, type Account} from './Phone';

/** A site of this test alone, with parking spaces A and B. */
export interface TestSite {
  id: string;
  accounts: Record<'staffUser' | 'secondStaffUser' | 'adminUser', Account>;
  units: Record<'410' | '803' | '1204', {id: string; residentEmail: string}>;
}

interface Fixtures {
  isSiteConfigured: boolean;
  site: TestSite;
  simulator: APIRequestContext;
  /** The server's API, signed in as `secondStaffUser`. */
  api: APIRequestContext;
  /** Signed in as `staffUser`, with a live socket. */
  phone: Phone;
  /** Signed in as `secondStaffUser`, with a live socket. */
  secondPhone: Phone;
}

export const test = base.extend<Fixtures>({
  isSiteConfigured: [true, {option: true}],

  async simulator({playwright}, provide) {
    const simulator = await playwright.request.newContext({
      baseURL: SIMULATOR_URL,
      failOnStatusCode: true,
    });
    await provide(simulator);
    await simulator.dispose();
  },

  async site({simulator, isSiteConfigured}, provide) {
    const response = await simulator.post('/sites', {data: {configured: isSiteConfigured}});
    await provide(await response.json());
  },

  async api({playwright, request, site}, provide) {
    const response = await request.post(`${SERVER_URL}/auth/login`, {
      data: site.accounts.secondStaffUser,
    });
    const api = await playwright.request.newContext({
      baseURL: SERVER_URL,
      extraHTTPHeaders: {Authorization: `Bearer ${(await response.json()).token}`},
      failOnStatusCode: true,
    });
    await provide(api);
    await api.dispose();
  },

  async phone({page, site}, provide) {
    const phone = new Phone(page);
    await phone.signInAndConnect(site.accounts.staffUser);
    await provide(phone);
  },

  async secondPhone({browser, site}, provide) {
    const context = await browser.newContext();
    const phone = new Phone(await context.newPage());
    await phone.signInAndConnect(site.accounts.secondStaffUser);
    await provide(phone);
    await context.close();
  },
});

export {expect} from '@playwright/test';
