import type {Phone} from './Phone';

/** Stands for holding a barcode in front of the camera, so it involves no tap. */
export async function presentBarcode({page}: Phone, text: string) {
  await page.getByRole('textbox', {name: 'Barcode text'}).fill(text);
  await page.keyboard.press('Enter');
}
