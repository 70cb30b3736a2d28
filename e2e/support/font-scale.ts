import type { Page } from '@playwright/test';

interface Fiber {
  return: Fiber | null;
  memoizedProps: { allowFontScaling?: boolean; maxFontSizeMultiplier?: number } | null;
}

/** Imitates the system's font scale, which react-native-web lacks. A scale of 1 restores the page. */
export async function setFontScale(page: Page, fontScale: number): Promise<void> {
  await page.evaluate((scale) => {
    // react-native-web leaves a text's scale limit out of the DOM, so it is read from React.
    function getMaxScale(element: HTMLElement): number {
      const entry = Object.entries(element).find(([key]) => key.startsWith('__reactFiber'));
      for (let fiber: Fiber | null = entry?.[1]; fiber; fiber = fiber.return) {
        const { allowFontScaling, maxFontSizeMultiplier } = fiber.memoizedProps ?? {};
        if (allowFontScaling === false) return 1;
        if (maxFontSizeMultiplier) return maxFontSizeMultiplier;
      }
      return Infinity;
    }

    const elements = [
      ...document.querySelectorAll<HTMLElement>('[dir=auto], [dir=auto] span, input'),
    ];
    for (const element of elements) {
      element.style.cssText = element.dataset.unscaledStyle ?? element.style.cssText;
      delete element.dataset.unscaledStyle;
    }
    if (scale === 1) return;

    // Nested text comes first, so that it is measured before its parent has grown.
    for (const element of elements.reverse()) {
      const { fontSize, lineHeight } = getComputedStyle(element);
      const elementScale = Math.min(scale, getMaxScale(element));
      element.dataset.unscaledStyle = element.style.cssText;
      element.style.fontSize = `${parseFloat(fontSize) * elementScale}px`;
      element.style.lineHeight = `${parseFloat(lineHeight) * elementScale}px`;
    }
  }, fontScale);
}
