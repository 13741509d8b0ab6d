import { expect } from '@playwright/test';

export const RECEIVER_NAME = 'RTK Rover 4F2A';

/** The simulated receiver, and the screen that connects to it. */
export class ReceiverPage {
  constructor(phone) {
    this.phone = phone;
  }

  configure(settings) {
    return this.phone.setStandIn('bluetooth', settings);
  }

  async openFromSettings() {
    await this.phone.tapButton('Settings');
    await this.phone.tapRow('GNSS receiver');
  }

  openFromMap() {
    return this.phone.tapButton(/^(±|Finding position|Location off)/);
  }

  async connect() {
    await this.phone.tapRow(RECEIVER_NAME);
    await this.phone.expectText('Fix quality');
  }

  /** Pairs for the first time, and returns to the map. */
  async pairFromMap() {
    await this.openFromMap();
    await this.phone.tapButton('Allow Bluetooth');
    await this.connect();
    await this.phone.tapButton('Back');
  }

  async expectReadings(readings) {
    for (const [label, value] of Object.entries(readings)) {
      await expect(this.phone.getText(label).locator('..')).toHaveText(label + value);
    }
  }
}
