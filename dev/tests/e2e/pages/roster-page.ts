import path from 'node:path';
import AxeBuilder from '@axe-core/playwright';
import { expect } from '@playwright/test';

const VIEWPORTS = [
  { width: 1280, height: 800 },
  { width: 360, height: 740 },
];

export class RosterPage {
  constructor(page) {
    this.page = page;
  }

  getField(label) {
    return this.page.getByLabel(label, { exact: true });
  }

  /** `fields` maps labels to text. */
  async submitForm(buttonName, fields = {}) {
    for (const [label, text] of Object.entries(fields)) await this.getField(label).fill(text);
    await this.page.getByRole('button', { name: buttonName, exact: true }).click();
  }

  followLink(name) {
    return this.page.getByRole('link', { name }).click();
  }

  signIn(email, password) {
    return this.submitForm('Sign in', { 'Email address': email, Password: password });
  }

  expectText(text) {
    return expect(this.page.getByRole('main')).toContainText(text);
  }

  /**
   * Waits for `text`, then asserts that the page fits a desktop and a phone and passes axe.
   * If `SCREENSHOT_DIR` is set, saves `roster-<name>-<width>.png` there.
   */
  async checkPage(name, text) {
    const { page } = this;
    await this.expectText(text);
    await page.waitForLoadState();
    for (const viewport of VIEWPORTS) {
      await page.setViewportSize(viewport);
      const contentWidth = await page.evaluate(async () => {
        await Promise.all([
          document.fonts.ready,
          ...[...document.images].map((image) => image.decode()),
        ]);
        return document.documentElement.scrollWidth;
      });
      expect.soft(contentWidth, name).toBeLessThanOrEqual(viewport.width);
      const { SCREENSHOT_DIR } = process.env;
      if (SCREENSHOT_DIR) {
        await page.screenshot({
          path: path.join(SCREENSHOT_DIR, `roster-${name}-${viewport.width}.png`),
          fullPage: true,
        });
      }
    }
    const { violations } = await new AxeBuilder({ page }).setLegacyMode().analyze();
    expect
      .soft(
        violations.flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`)),
        name,
      )
      .toEqual([]);
  }
}
