import {expect, type Page} from '@playwright/test';

export interface Account {
  email: string;
  password: string;
}

/** Drives the app in one page. Locators skip the screens that the navigator keeps hidden. */
export class Phone {
  constructor(readonly page: Page) {}

  getText(text: string | RegExp) {
    return this.page
      .getByText(text, {exact: true})
      .and(this.page.locator(':visible:not([aria-hidden="true"] *)'));
  }

  getButton(name: string | RegExp) {
    return this.page.getByRole('button', {name, exact: true});
  }

  async tapButton(name: string | RegExp) {
    await this.getButton(name).click();
  }

  async openTab(name: string) {
    await this.page.getByRole('tab', {name}).click();
  }

  async fillField(name: string, value: string) {
    await this.page
      .getByRole('textbox', {name, exact: true})
      .or(this.page.getByRole('searchbox', {name, exact: true}))
      .fill(value);
  }

  async signIn(account: Account) {
    await this.page.goto('/');
    await this.submitCredentials(account);
  }

  async submitCredentials({email, password}: Account) {
    await this.fillField('Email', email);
    await this.fillField('Password', password);
    await this.tapButton('Sign in');
  }

  async signInAndConnect(account: Account) {
    await this.signIn(account);
    await this.getText('Live').waitFor();
  }

  /** Call before a restart: the app stores the session asynchronously after sign-in. */
  async waitForStoredSession({email}: Account) {
    const readStorage = async () =>
      JSON.stringify(await this.page.context().storageState({indexedDB: true}));
    await expect.poll(readStorage).toContain(email);
  }

  async signOut() {
    await this.tapButton('Settings');
    await this.tapButton('Sign out');
    await this.tapButton('Yes, sign out');
  }
}
