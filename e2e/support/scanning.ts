import type { Page } from '@playwright/test';
import type {} from '../../dev/preview/preview-platform';

export async function pressButton(page: Page, name: string | RegExp): Promise<void> {
  await page.getByRole('button', { name, exact: true }).click();
}

/** Opens Scan from the tab bar, in either language. */
export async function openScan(page: Page): Promise<void> {
  await pressButton(page, /^(Scan|Сканер)$/);
}

/** Delivers `text` as one camera frame, once the scanner runs. */
export async function scanCode(page: Page, text: string): Promise<void> {
  await page.waitForFunction(() => window.shelfroundPreview.camera.isScanning());
  await page.evaluate((code) => window.shelfroundPreview.camera.emitScan(code), text);
}

/** Presses the keys of Term entry's keypad. */
export async function typeDigits(page: Page, digits: string): Promise<void> {
  for (const digit of digits) await pressButton(page, digit);
}

/** Types the day of month of the ISO date `date`. */
export async function typeDay(page: Page, date: string): Promise<void> {
  await typeDigits(page, date.slice(-2));
}

export async function typeQuantity(page: Page, quantity: number): Promise<void> {
  await pressButton(page, /^(Quantity|Количество):/);
  await typeDigits(page, String(quantity));
}
