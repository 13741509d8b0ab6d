import { expect } from '@playwright/test';
import { MapPage } from './map-page.ts';

const KEY_NAMES = { '.': 'Decimal point', '-': 'Minus', '<': 'Delete' };

export class CapturePage {
  constructor(phone) {
    this.phone = phone;
    this.saveButton = phone.getButton(/^Save( & next)?$/);
    this.form = phone.screen.getByRole('form');
    this.map = new MapPage(phone);
  }

  /** `action` is one of the card's Note, Measure, Photo and Sample. */
  async openForm(label, action) {
    await this.map.findPlot(label);
    await this.map.openCapture(action);
    await this.expectPlot(label);
  }

  /** Continues from the trial list with the recorder's only draft. */
  async resumeDraft(label) {
    await this.phone.tapButton(/^Continue unsaved/);
    await this.expectPlot(label);
  }

  expectPlot(label) {
    return expect(
      this.phone.screen.getByRole('heading', { name: `Plot ${label}`, exact: true }),
    ).toBeVisible();
  }

  expectValue(text) {
    return expect(
      this.phone.screen.getByRole('status').getByText(text, { exact: true }),
    ).toBeVisible();
  }

  expectClosed() {
    return expect(this.form).toBeHidden();
  }

  async listSaveHaptics() {
    const haptics = await this.phone.getStandIn('phone', 'playedHaptics');
    return haptics.filter((kind) => kind !== 'selection');
  }

  getField(name) {
    return this.phone.screen.getByRole('textbox', { name, exact: true });
  }

  getOption(name) {
    return this.phone.screen.getByRole('radio', { name, exact: true });
  }

  async chooseTrait(name) {
    await this.phone.tapRow('Change');
    await this.phone.screen.getByRole('dialog').getByText(name, { exact: true }).click();
    await expect(this.phone.screen.getByRole('dialog')).toBeHidden();
  }

  /** Taps the number pad. `<` is the delete key. */
  async pressKeys(keys) {
    for (const key of keys) await this.phone.tapButton(KEY_NAMES[key] ?? key);
  }

  /** Sends `text` and Enter to the focused input within one task, before React can render. */
  async sendScannerKeys(text) {
    await expect(this.phone.screen.locator('input:focus')).toBeAttached();
    await this.phone.page.evaluate((characters) => {
      for (const character of characters) document.execCommand('insertText', false, character);
      document.activeElement.dispatchEvent(
        new KeyboardEvent('keydown', { key: 'Enter', bubbles: true }),
      );
    }, text);
  }

  async save() {
    await this.saveButton.click();
    await this.expectClosed();
  }

  async saveNumber(keys) {
    await this.pressKeys(keys);
    await this.save();
  }

  async saveNote(text) {
    await this.getField('Note').fill(text);
    await this.save();
  }

  /** Allows the camera if the app has yet to ask. */
  async savePhoto(caption = '') {
    if ((await this.phone.getStandIn('camera', 'permission')) === 'undetermined')
      await this.phone.tapButton('Allow camera');
    await this.getField('Caption (optional)').fill(caption);
    await this.save();
  }

  async saveSample({ type, code }) {
    if (code) await this.getField('Sample code').fill(code);
    if (type) await this.getField('Sample type').fill(type);
    await this.save();
  }
}
