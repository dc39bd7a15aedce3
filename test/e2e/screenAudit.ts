import type { Page } from '@playwright/test';
import { expect, expectAccessible, test } from './support';

/** Runs in the page. Returns the text that extends past a side edge and cannot be scrolled to. */
function listClippedTexts() {
  function canScrollSideways(element) {
    return (
      element !== null &&
      (getComputedStyle(element).overflowX === 'auto' || canScrollSideways(element.parentElement))
    );
  }
  return [...document.querySelectorAll('[dir="auto"]:not([aria-hidden="true"] *)')]
    .filter((element) => {
      const { left, right } = element.getBoundingClientRect();
      return (left < 0 || right > innerWidth) && !canScrollSideways(element);
    })
    .map((element) => element.textContent);
}

/** Waits for `expectedText`, saves a screenshot, and checks the screen's accessibility and layout. */
export async function auditScreen(page: Page, name: string, expectedText: string | RegExp) {
  await test.step(name, async () => {
    await expect(page.getByText(expectedText).filter({ visible: true }).last()).toBeVisible();
    await page.screenshot({ path: test.info().outputPath(`${name}.png`) });
    await expectAccessible(page);
    expect(await page.evaluate(listClippedTexts), 'clipped text').toEqual([]);
  });
}
