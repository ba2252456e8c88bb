import {expect} from '@playwright/test';

import type {Phone} from './Phone';

/** The typed unit is selected once the units have loaded, which can be after the socket connects. */
export async function waitForUnitSelection({page}: Phone) {
  await expect(page.getByRole('combobox', {name: 'Unit'})).not.toHaveValue('');
}
