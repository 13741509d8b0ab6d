import { expect } from '@playwright/test';
import { computePolygonCentre } from '@plotside/core';
import { WHEAT_TRIAL } from '../../../seed/trials.ts';
import { checkScreen } from '../support/screen-check.ts';

export const HOLDER = { name: 'Amara Okafor', pin: '2580' };
export const COLLEAGUE = { name: 'Tom Whitlock', pin: '147369' };

/** A phone with the app: its stand-ins, and the steps up to an open trial. */
export class Phone {
  constructor(page, admin) {
    this.page = page;
    this.admin = admin;
    this.screen = page.locator('#root');
  }

  static async install(context, { backendUrl, admin, isPanelHidden }) {
    await context.addInitScript((options) => (globalThis.devOptions = options), {
      backendUrl,
      isPanelHidden,
    });
    const phone = new Phone(await context.newPage(), admin);
    await phone.restart();
    return phone;
  }

  /** Kills the app and starts it again. */
  async restart() {
    await this.page.goto('/');
  }

  /** Merges `state` into one of `StandInStores`. */
  async setStandIn(storeName, state) {
    await this.page.waitForFunction(() => globalThis.standInStores);
    await this.page.evaluate(
      ([name, changes]) => globalThis.standInStores[name].setState(changes),
      [storeName, state],
    );
  }

  getStandIn(storeName, key) {
    return this.page.evaluate(
      ([name, field]) => globalThis.standInStores[name].getState()[field],
      [storeName, key],
    );
  }

  setAirplaneMode(isAirplaneMode) {
    return this.setStandIn('phone', { isAirplaneMode });
  }

  /** Locks the screen and returns `durationMs` later by the phone's clock. This also syncs. */
  async suspendApp(durationMs = 0) {
    const clockOffsetMs = (await this.getStandIn('phone', 'clockOffsetMs')) + durationMs;
    await this.setStandIn('phone', { isScreenLocked: true });
    await this.setStandIn('phone', { isScreenLocked: false, clockOffsetMs });
  }

  /** Moves to the centre of a plot of the trial that `openTrial` opened last. */
  async standInPlot(label, accuracyM) {
    const plot = this.plots.find((candidate) => candidate.label === label);
    if (accuracyM !== undefined) await this.setStandIn('location', { accuracyM });
    await this.setStandIn('position', { point: computePolygonCentre(plot.polygon) });
  }

  /** A string `name` must match exactly. */
  getButton(name) {
    return this.screen.getByRole('button', { name, exact: true });
  }

  /** Ignores the hidden screens below the current one. A string must match exactly. */
  getText(text) {
    return this.screen.getByText(text, { exact: true }).filter({ visible: true });
  }

  tapButton(name) {
    return this.getButton(name).click();
  }

  /** Taps the list row that has the line `title`. */
  tapRow(title) {
    return this.screen
      .getByRole('button')
      .filter({ has: this.page.getByText(title, { exact: true }) })
      .click();
  }

  expectText(text) {
    return expect(this.getText(text)).toBeVisible();
  }

  checkScreen(name) {
    return checkScreen(this.page, name);
  }

  readDeviceCode() {
    return this.screen.getByTestId('device-code').innerText();
  }

  async enterPin(pin, submitLabel) {
    for (const digit of pin) await this.tapButton(digit);
    await this.tapButton(submitLabel);
  }

  /** Restarts after the approval, because a start polls at once instead of after 5 s. */
  async enrol() {
    this.device = await this.admin.approveDevice(await this.readDeviceCode());
    await this.restart();
    await this.expectText('Who is recording?');
  }

  async addRecorder({ name, pin }, holder) {
    await this.tapButton('Add recorder');
    if (holder) await this.enterPin(holder.pin, 'Next');
    await this.tapRow(name);
    await this.enterPin(pin, 'Next');
    await this.enterPin(pin, 'Save PIN');
    await this.expectText('Who is recording?');
  }

  async unlock({ name, pin } = HOLDER) {
    await this.tapRow(name);
    await this.enterPin(pin, 'Unlock');
    await this.expectText('Trials');
  }

  /** Takes a fresh install to the trial list. */
  async setUp(recorder = HOLDER) {
    await this.enrol();
    await this.addRecorder(recorder);
    await this.unlock(recorder);
  }

  async switchRecorder() {
    await this.tapButton('Settings');
    await this.tapButton('Switch recorder');
  }

  async openTrial(trialId = WHEAT_TRIAL.id) {
    const { trial, plots } = await this.admin.getTrial(trialId);
    this.plots = plots;
    await this.screen.getByRole('button', { name: `${trial.name} ${trial.season}` }).click();
  }

  openSyncStatus() {
    return this.tapButton(/^Sync status/);
  }

  async expectSyncCounts({ sent = 0, waiting = 0, failed = 0 }) {
    for (const name of [`Sent: ${sent}`, `Waiting: ${waiting}`, `Failed: ${failed}`]) {
      await expect(this.screen.getByRole('group', { name, exact: true })).toBeVisible();
    }
  }
}
