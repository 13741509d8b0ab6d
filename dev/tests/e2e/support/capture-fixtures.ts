import { WHEAT_TRIAL } from '../../../seed/trials.ts';
import { CapturePage } from '../pages/capture-page.ts';
import { PlotDetailPage } from '../pages/plot-detail-page.ts';
import { test as baseTest, expect } from './fixtures.ts';

export { expect };

/** The seed's wheat trial, without its entries. */
export const EMPTY_TRIAL = { ...WHEAT_TRIAL, id: 'empty-wheat' };

export const test = baseTest.extend({
  trials: [[EMPTY_TRIAL], { option: true }],

  /** Starts on the map of the first trial. */
  capture: async ({ phone, trials }, use) => {
    await phone.openTrial(trials[0].id);
    await use(new CapturePage(phone));
  },

  plotDetail: ({ phone }, use) => use(new PlotDetailPage(phone)),

  /** Waits until the server's current entries, oldest first, match `expectedEntries`; returns them. */
  expectServerEntries: async ({ organisation }, use) => {
    const listEntries = async () =>
      (await organisation.listEntries()).sort((left, right) =>
        left.recordedAt.localeCompare(right.recordedAt),
      );
    await use(async (expectedEntries) => {
      await expect.poll(listEntries).toMatchObject(expectedEntries);
      return listEntries();
    });
  },
});
