import { expect, type CDPSession, type Page } from '@playwright/test';
import { findAccessibilityProblems } from './accessibility';
import { setFontScale } from './font-scale';

const OUTPUT_DIRECTORY = 'screenshots';
const SMALL_VIEWPORT = { width: 360, height: 640, insets: { top: 24, bottom: 0 } };
const REGULAR_VIEWPORT = { width: 390, height: 844, insets: { top: 47, bottom: 34 } };
const LARGE_FONT_SCALE = 1.5;

const sessionsByPage = new WeakMap<Page, CDPSession>();

async function setViewport(page: Page, { insets, ...size }: typeof SMALL_VIEWPORT): Promise<void> {
  const session = sessionsByPage.get(page) ?? (await page.context().newCDPSession(page));
  sessionsByPage.set(page, session);
  await session.send('Emulation.setSafeAreaInsetsOverride', { insets });
  await page.setViewportSize(size);
}

/** Waits for pending images, and for the frames in which lists measure their rows. */
async function waitForLayout(page: Page): Promise<void> {
  await page.evaluate(async () => {
    const transitions = document.getAnimations().filter((item) => item instanceof CSSTransition);
    await Promise.allSettled(transitions.map((transition) => transition.finished));
    for (let frame = 0; frame < 6; frame += 1) await new Promise(requestAnimationFrame);
    await Promise.allSettled([...document.images].map((image) => image.decode()));
  });
}

async function saveScreenshot(page: Page, variant: string, name: string): Promise<void> {
  await waitForLayout(page);
  await page.screenshot({ path: `${OUTPUT_DIRECTORY}/${variant}/${name}.png` });
}

/**
 * Saves the page as `screenshots/<variant>/<name>.png` at two sizes in both themes and with large
 * text, and checks its touch targets and labels.
 */
export async function captureState(page: Page, name: string): Promise<void> {
  for (const colorScheme of ['dark', 'light'] as const) {
    await page.emulateMedia({ colorScheme });
    for (const viewport of [REGULAR_VIEWPORT, SMALL_VIEWPORT]) {
      await setViewport(page, viewport);
      await saveScreenshot(page, `${colorScheme}-${viewport.width}`, name);
    }
  }
  expect.soft(await findAccessibilityProblems(page), name).toEqual([]);

  await setFontScale(page, LARGE_FONT_SCALE);
  await saveScreenshot(page, 'large-text', name);
  await setFontScale(page, 1);
  await setViewport(page, REGULAR_VIEWPORT);
}
