import type { Page } from '@playwright/test';

/**
 * Lists the visible controls that lack a label, are smaller than 48 points or lie inside another
 * control. A chart's bars may be narrower when they are over 96 points tall.
 */
export function findAccessibilityProblems(page: Page): Promise<string[]> {
  return page.evaluate(() => {
    const selector =
      'input, [role=button], [role=tab], [role=radio], [role=checkbox], [role=switch]';
    const controls = [...document.querySelectorAll<HTMLElement>(selector)].filter(
      (control) => control.checkVisibility() && !control.closest('[aria-hidden=true], dialog'),
    );
    return controls.flatMap((control) => {
      const label = control.getAttribute('aria-label') ?? control.innerText.trim();
      const { offsetWidth: width, offsetHeight: height } = control;
      const isLargeEnough = height >= 48 && (width >= 48 || (width >= 32 && height >= 96));
      if (!/[\p{L}\p{N}]/u.test(label)) return [`No label: ${control.outerHTML.slice(0, 120)}`];
      if (!isLargeEnough) return [`"${label}" is ${width}×${height}`];
      if (control.parentElement?.closest(selector)) return [`"${label}" is inside a control`];
      return [];
    });
  });
}
