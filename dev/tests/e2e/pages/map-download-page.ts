import { expect } from '@playwright/test';
import { MapPage } from './map-page.ts';

const MIN_IMAGERY_COLOR_COUNT = 5000;

export class MapDownloadPage {
  constructor(phone) {
    this.phone = phone;
    this.map = new MapPage(phone);
  }

  /** Starts in Settings. */
  async downloadMap() {
    await this.phone.tapButton('Download map for this trial');
    await this.phone.expectText(/^Downloaded · [\d.]+ [kM]B$/);
  }

  async restartOffline(trialId) {
    await this.phone.setAirplaneMode(true);
    await this.phone.restart();
    await this.phone.unlock();
    await this.phone.openTrial(trialId);
  }

  expectImagery(isShown) {
    return expect
      .poll(async () => (await this.map.countColors()) > MIN_IMAGERY_COLOR_COUNT)
      .toBe(isShown);
  }
}
