import { test as baseTest, expect } from '@playwright/test';
import { WHEAT_TRIAL } from '../../../seed/trials.ts';
import { startTemporaryDevServer } from '../../../support/temporary-dev-server.ts';
import { startWebBuildServer } from '../../../support/web-build-server.ts';
import { Phone } from '../pages/phone.ts';
import { createTestOrganisation } from './organisation.ts';

export { expect };

/** Each worker has a real API on its own database; each test has its own organisation there. */
export const test = baseTest.extend({
  trials: [[WHEAT_TRIAL], { option: true }],
  hasBasemaps: [false, { option: true }],

  server: [
    async ({}, use) => {
      const server = await startTemporaryDevServer();
      await use(server);
      await server.stop();
    },
    { scope: 'worker' },
  ],

  appUrl: [
    async ({}, use) => {
      const webServer = await startWebBuildServer();
      await use(webServer.url);
      webServer.stop();
    },
    { scope: 'worker' },
  ],

  organisation: async ({ server, trials, hasBasemaps }, use) => {
    const { faults } = server.getState();
    await use(await createTestOrganisation(server, { trials, hasBasemaps }));
    server.setFaults(faults);
  },

  /** Installs the app on a new phone. An uncaught error on any phone fails the test. */
  installApp: async ({ browser, appUrl, server, organisation }, use) => {
    const contexts = [];
    const uncaughtErrors = [];
    await use(async ({ isPanelHidden = true, ...contextOptions } = {}) => {
      const context = await browser.newContext({ baseURL: appUrl, ...contextOptions });
      contexts.push(context);
      context.on('weberror', (webError) => uncaughtErrors.push(webError.error()));
      return Phone.install(context, {
        backendUrl: server.url,
        admin: organisation.admin,
        isPanelHidden,
      });
    });
    await Promise.all(contexts.map((context) => context.close()));
    expect(uncaughtErrors).toEqual([]);
  },

  /** An enrolled phone on the trial list, unlocked by `HOLDER`. */
  phone: async ({ installApp }, use) => {
    const phone = await installApp();
    await phone.setUp();
    await use(phone);
  },
});
