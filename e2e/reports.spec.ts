import type { Page } from '@playwright/test';
import { readSheet } from 'read-excel-file/node';
import { DEMO_LOGINS, expect, test } from './support/fixtures';
import { getButton, openMoreEntry } from './support/more-menu';

const SHORT_DATE = new Intl.DateTimeFormat('en-GB', {
  day: 'numeric',
  month: 'short',
  timeZone: 'UTC',
});

async function downloadRows(page: Page, buttonName: string) {
  const download = page.waitForEvent('download');
  await getButton(page, buttonName).click();
  return readSheet(await (await download).path());
}

test('acceptance 10: the expiring report has the rows of the Term list', async ({ openPhone }) => {
  // The list renders only the rows in view, so the viewport is tall enough for all of them.
  const page = await openPhone(DEMO_LOGINS.harbourManager, {
    viewport: { width: 390, height: 6000 },
  });
  const counter = getButton(page, /^Expiring within 7 days/);
  const termCount = Number((await counter.getAttribute('aria-label'))!.split(': ')[1]);
  await counter.click();
  const listRows = page.getByRole('button').filter({ hasText: /\d+\spcs?\s· / });
  await expect(listRows).toHaveCount(termCount);
  const listTexts = (await listRows.allInnerTexts()).map((text) => text.replace(/\u00A0/g, ' '));
  await openMoreEntry(page, 'Reports');

  const [header, ...rows] = await downloadRows(page, 'Export to Excel');

  expect(header).toEqual(['Section', 'Title', 'PLU', 'Expiry', 'Qty', 'Added by']);
  expect(rows).toHaveLength(termCount);
  const rowsMissingFromList = rows.filter(([section, title, , expiry, quantity]) => {
    const pieces = `${quantity} ${quantity === 1 ? 'pc' : 'pcs'}`;
    const parts = [
      `${title}\n`,
      `\n${pieces} · ${section}`,
      `\n${SHORT_DATE.format(expiry as Date)}`,
    ];
    return !listTexts.some((text) => parts.every((part) => text.includes(part)));
  });
  expect(rowsMissingFromList).toEqual([]);
});

test('a report follows the language of the app', async ({ openPhone }) => {
  const page = await openPhone(DEMO_LOGINS.harbourManager);
  await openMoreEntry(page, 'Settings');
  await getButton(page, /^Language/).click();
  await page.getByRole('radio', { name: 'Русский' }).click();
  await getButton(page, 'Назад').click();
  await openMoreEntry(page, 'Отчёты');

  const [header] = await downloadRows(page, 'Выгрузить в Excel');

  expect(header).toContain('Отдел');
});

test('the write-off report from Insights adds up to the figure shown there', async ({
  openPhone,
}) => {
  const page = await openPhone(DEMO_LOGINS.harbourManager);
  await openMoreEntry(page, 'Insights');
  const figure = await page.getByText('Written off', { exact: true }).locator('+ *').innerText();
  await getButton(page, 'Export write-offs').click();

  const [header, ...rows] = await downloadRows(page, 'Export to Excel');

  const quantityIndex = header!.indexOf('Qty');
  const totalQuantity = rows.reduce((sum, row) => sum + Number(row[quantityIndex]), 0);
  expect(totalQuantity.toLocaleString('en-GB')).toBe(figure);
});
