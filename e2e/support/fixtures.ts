import { setTimeout as delay } from 'node:timers/promises';
import {
  test as base,
  expect,
  type BrowserContextOptions,
  type Page,
  type TestInfo,
} from '@playwright/test';
import { getStoreToday } from '@shelfround/domain';
import { startRealServer, type RealServer } from '../../integration/support/real-server';
import { DEMO_TIMEZONE } from '../../server/dev/demo-logins';

export { DEMO_LOGINS, DEMO_STORE_NAMES } from '../../server/dev/demo-logins';
export { expect };

export interface Login {
  email: string;
  password: string;
}

interface Fixtures {
  /** The real server, on a new database that holds the demo chain. */
  server: RealServer;
  /** Opens the app in a new browser context, and signs in when `login` is given. */
  openPhone: (login?: Login, options?: BrowserContextOptions) => Promise<Page>;
}

/** Signs in from the sign-in screen, in either language, and waits for Home. */
export async function signIn(page: Page, { email, password }: Login): Promise<void> {
  await page.getByRole('textbox', { name: /^(Email|Почта)$/ }).fill(email);
  await page.getByRole('textbox', { name: /^(Password|Пароль)$/ }).fill(password);
  await page.getByRole('button', { name: /^(Sign in|Войти)$/ }).click();
  await page.getByRole('tablist').waitFor();
}

/** The demo data depends on the stores' date, so a test must not run across their midnight. */
async function waitForStableDate(testInfo: TestInfo): Promise<void> {
  const { timeout } = testInfo;
  const getDate = (offsetMs: number): string =>
    getStoreToday(new Date(Date.now() + offsetMs), DEMO_TIMEZONE);
  if (getDate(0) === getDate(timeout)) return;

  testInfo.setTimeout(2 * timeout);
  await delay(timeout);
}

export const test = base.extend<Fixtures>({
  // eslint-disable-next-line no-empty-pattern -- Playwright requires a destructuring pattern.
  async server({}, use, testInfo) {
    await waitForStableDate(testInfo);
    const server = await startRealServer({ seed: true });
    await use(server);
    await server.stop();
  },

  async openPhone({ browser, server }, use) {
    const pages: Page[] = [];
    const uncaughtErrors: Error[] = [];
    await use(async (login, options) => {
      const context = await browser.newContext(options);
      // Metro's Fast Refresh would reload the page when a file changes during a test.
      await context.routeWebSocket(/\/(hot|message)$/, () => {});
      const page = await context.newPage();
      pages.push(page);
      page.on('pageerror', (error) => uncaughtErrors.push(error));
      await page.goto(`/?server=${server.url}`);
      if (login) await signIn(page, login);
      return page;
    });
    await Promise.all(pages.map((page) => page.context().close()));
    expect(uncaughtErrors).toEqual([]);
  },
});
