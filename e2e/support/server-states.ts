import type { Page } from '@playwright/test';

/** Holds the requests that match `url` until the returned function is called. */
export async function holdRequests(page: Page, url: string): Promise<() => void> {
  let releaseRequests = () => {};
  const released = new Promise<void>((resolve) => (releaseRequests = resolve));
  await page.route(url, async (route) => {
    await released;
    await route.fallback();
  });
  return releaseRequests;
}

/** Answers the requests that match `url` with a problem, by default the server's 500. */
export async function failRequests(
  page: Page,
  url: string,
  status = 500,
  code = 'internal_error',
): Promise<void> {
  await page.route(url, (route) =>
    route.fulfill({
      status,
      headers: { 'access-control-allow-origin': '*' },
      json: { title: code, status, code },
    }),
  );
}
