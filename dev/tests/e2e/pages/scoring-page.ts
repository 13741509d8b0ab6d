import { expect } from '@playwright/test';
import { DOUBLE_TAP_MS } from '@plotside/core';

const TAP_PAUSE_MS = DOUBLE_TAP_MS + 20;

/** The set-up, the scoring panel and their sheets. */
export class ScoringPage {
  constructor(phone) {
    this.phone = phone;
    this.page = phone.page;
    this.setup = phone.screen.getByRole('region', { name: 'Set up scoring' });
    this.panel = phone.screen.getByRole('region', { name: 'Scoring panel' });
    this.sheet = phone.screen.getByRole('dialog');
  }

  /** Waits for as long as separates two taps that are both meant. */
  waitBetweenTaps() {
    return this.page.waitForTimeout(TAP_PAUSE_MS);
  }

  openSetup() {
    return this.phone.tapButton('Start scoring');
  }

  chooseMode(name) {
    return this.setup.getByRole('radio', { name }).click();
  }

  openOptions() {
    return this.phone.screen.getByTestId('visit-button').click();
  }

  /** Replaces the visit's items, and switches each of `options`. */
  async chooseItems(names, options = []) {
    await this.openOptions();
    const checkedItems = this.sheet.getByRole('checkbox', { checked: true });
    await checkedItems.first().waitFor();
    for (let count = await checkedItems.count(); count > 0; count--) {
      await checkedItems.first().click();
      await expect(checkedItems).toHaveCount(count - 1);
    }
    for (const name of names) {
      await this.sheet.getByRole('checkbox', { name: new RegExp(`^${name}`) }).click();
    }
    for (const name of options) await this.sheet.getByRole('switch', { name }).click();
    await this.phone.tapButton('Done');
    await this.sheet.waitFor({ state: 'hidden' });
    await this.waitBetweenTaps();
  }

  async confirmSetup() {
    await this.setup.getByRole('button', { name: /^Start/ }).click();
    await this.panel.waitFor();
    await this.waitBetweenTaps();
  }

  async start(names, { options, mode } = {}) {
    await this.openSetup();
    if (names) await this.chooseItems(names, options);
    if (mode) await this.chooseMode(mode);
    await this.confirmSetup();
  }

  getKey(name) {
    return this.panel.getByRole('button', { name, exact: true });
  }

  async tapKeys(...names) {
    for (const name of names) {
      await this.getKey(name).click();
      await this.waitBetweenTaps();
    }
  }

  async saveNumbers(...numbers) {
    for (const number of numbers) {
      for (const digit of String(number)) await this.getKey(digit).click();
      await this.tapKeys('Save');
    }
  }

  /** Sends taps that were made `intervalMs` apart all at once, as a busy phone receives them. */
  async sendTaps(names, intervalMs) {
    const boxes = await Promise.all(names.map((name) => this.getKey(name).boundingBox()));
    const cdpSession = await this.page.context().newCDPSession(this.page);
    const firstTapAtMs = Date.now();
    await this.page.waitForTimeout(names.length * intervalMs);
    await Promise.all(
      boxes.flatMap(({ x, y, width, height }, index) =>
        ['mousePressed', 'mouseReleased'].map((type) =>
          cdpSession.send('Input.dispatchMouseEvent', {
            type,
            x: x + width / 2,
            y: y + height / 2,
            button: 'left',
            clickCount: 1,
            timestamp: (firstTapAtMs + index * intervalMs) / 1000,
          }),
        ),
      ),
    );
    await this.waitBetweenTaps();
  }

  expectTitle(name) {
    return expect(this.panel.getByRole('heading', { name, exact: true })).toBeVisible();
  }

  expectPlot(label) {
    return this.expectTitle(`Plot ${label}`);
  }

  expectText(text) {
    return expect(this.panel).toContainText(text);
  }

  async confirmTurn(label) {
    await this.expectTitle(`Are you at ${label}?`);
    await this.tapKeys('Yes, I’m here');
  }

  async stop() {
    await this.getKey('Stop scoring').click();
    await this.panel.waitFor({ state: 'hidden' });
  }
}

/** Waits until PostgreSQL holds exactly `expected`, each as `label=value`, in any order. */
export function expectStoredValues(organisation, expected) {
  const listValues = async () =>
    (await organisation.listEntries())
      .map(
        ({ labels, value, missingReason, kind }) => `${labels}=${value ?? missingReason ?? kind}`,
      )
      .sort();
  return expect.poll(listValues).toEqual([...expected].sort());
}
