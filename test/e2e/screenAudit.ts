import type { Page } from '@playwright/test';
import { expect, expectAccessible, test } from './support';

/** The largest text size in Android's settings. */
const LARGE_TEXT_SCALE = 2;
const TEXT_SELECTOR = '[dir="auto"]:not([aria-hidden="true"], [aria-hidden="true"] *)';

/** Runs in the page. Returns the text that extends past an edge and cannot be scrolled to. */
function listClippedTexts(elements) {
  function canScroll(element, overflowProperty) {
    if (element === null) return false;
    const isScroller = getComputedStyle(element)[overflowProperty] === 'auto';
    return isScroller || canScroll(element.parentElement, overflowProperty);
  }
  return elements
    .filter((element) => {
      const { left, right, top, bottom } = element.getBoundingClientRect();
      return (
        ((left < 0 || right > innerWidth) && !canScroll(element, 'overflowX')) ||
        ((top < 0 || bottom > innerHeight) && !canScroll(element, 'overflowY'))
      );
    })
    .map((element) => element.textContent);
}

/**
 * Runs in the page. Enlarges text as a phone's setting does, within each Text's own limit. A browser
 * ignores those limits, so they are read from React's props. Cancelling the animations undoes it.
 */
function scaleText(elements, scale) {
  function getMaxScale(fiber) {
    if (fiber === null) return scale;
    const { allowFontScaling, maxFontSizeMultiplier } = fiber.memoizedProps ?? {};
    return allowFontScaling === false ? 1 : (maxFontSizeMultiplier ?? getMaxScale(fiber.return));
  }
  for (const element of elements) {
    const fiberKey = Object.keys(element).find((key) => key.startsWith('__reactFiber'));
    const factor = getMaxScale(element[fiberKey]);
    const { fontSize, lineHeight } = getComputedStyle(element);
    const style = { fontSize: `calc(${fontSize} * ${factor})` };
    if (lineHeight !== 'normal') style.lineHeight = `calc(${lineHeight} * ${factor})`;
    element.animate(style, { id: 'textScale', fill: 'forwards' });
  }
}

async function auditLayout(page: Page, name: string) {
  await page.screenshot({ path: test.info().outputPath(`${name}.png`) });
  await expect
    .poll(
      () => page.locator(TEXT_SELECTOR).evaluateAll(listClippedTexts),
      `clipped text in ${name}`,
    )
    .toEqual([]);
}

/** Waits for `expectedText`, then checks accessibility, and the layout at two text sizes. */
export async function auditScreen(page: Page, name: string, expectedText: string | RegExp) {
  await test.step(name, async () => {
    await expect(page.getByText(expectedText).filter({ visible: true }).last()).toBeVisible();
    await auditLayout(page, name);
    await expectAccessible(page);

    await page.locator(TEXT_SELECTOR).evaluateAll(scaleText, LARGE_TEXT_SCALE);
    await auditLayout(page, `${name}-large-text`);
    await page.evaluate(() =>
      document
        .getAnimations()
        .filter(({ id }) => id === 'textScale')
        .forEach((animation) => animation.cancel()),
    );
  });
}
