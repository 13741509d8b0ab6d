import path from 'node:path';
import AxeBuilder from '@axe-core/playwright';
import { expect } from '@playwright/test';

const VIEWPORTS = [
  { width: 360, height: 640 },
  { width: 390, height: 844 },
];
const TRANSITION_DURATION_MS = 300;

/** Returns each visible text that extends beyond the left or right edge of the screen. */
function findOverflowingTexts() {
  return [...document.querySelectorAll('#root [dir="auto"]')]
    .filter((element) => {
      const { left, right } = element.getBoundingClientRect();
      return element.checkVisibility() && (left < -1 || right > innerWidth + 1);
    })
    .map((element) => element.textContent);
}

function areMapsDrawn() {
  return [...document.querySelectorAll('.maplibregl-map')].every(({ map }) => map.loaded());
}

/**
 * Asserts that no text overflows at either phone size and that axe has no serious finding.
 * If `SCREENSHOT_DIR` is set, saves `<name>-<width>.png` there.
 */
export async function checkScreen(page, name) {
  const originalViewport = page.viewportSize();
  await page.mouse.move(0, 0);
  for (const viewport of VIEWPORTS) {
    await page.setViewportSize(viewport);
    await page.waitForTimeout(TRANSITION_DURATION_MS);
    await expect.poll(() => page.evaluate(findOverflowingTexts), name).toEqual([]);
    const { SCREENSHOT_DIR } = process.env;
    if (SCREENSHOT_DIR) {
      await page.waitForFunction(areMapsDrawn);
      await page.screenshot({ path: path.join(SCREENSHOT_DIR, `${name}-${viewport.width}.png`) });
    }
  }
  await page.setViewportSize(originalViewport);

  // Polls, because text has too little contrast while a sheet fades in.
  const findViolations = async () => {
    const { violations } = await new AxeBuilder({ page })
      .include('#root')
      .setLegacyMode()
      .analyze();
    return violations
      .filter(({ impact }) => impact === 'serious' || impact === 'critical')
      .flatMap(({ id, nodes }) =>
        nodes.map((node) => `${id}: ${node.html} ${node.failureSummary}`),
      );
  };
  await expect.poll(findViolations, name).toEqual([]);
}
