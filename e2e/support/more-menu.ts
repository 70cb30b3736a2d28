import type { Locator, Page } from '@playwright/test';

export function getButton(page: Page, name: string | RegExp): Locator {
  return page.getByRole('button', { name, exact: true });
}

/** Returns the list row whose title is `title`. */
export function getRow(page: Page, title: string): Locator {
  return page.getByRole('button').filter({ has: page.getByText(title, { exact: true }) });
}

export function getOption(page: Page, title: string): Locator {
  return page.getByRole('radio', { name: title });
}

/** Opens the More tab, in either language, and then its entry `title`. */
export async function openMoreEntry(page: Page, title?: string): Promise<void> {
  await page.getByRole('tab', { name: /^(More|Ещё)/ }).click();
  if (title) await getRow(page, title).click();
}

export async function goBack(page: Page): Promise<void> {
  await getButton(page, /^(Back|Назад)$/).click();
}

/** Answers the import screen's file picker with a CSV file of `lines`. */
export async function pickCatalog(
  page: Page,
  lines: string[],
  name = 'till-export.csv',
): Promise<void> {
  const fileChooser = page.waitForEvent('filechooser');
  await getButton(page, /^(Choose (another )?file|Выбрать (другой )?файл)$/).click();
  await (
    await fileChooser
  ).setFiles({ name, mimeType: 'text/csv', buffer: Buffer.from(lines.join('\r\n')) });
}
