import { SEED_TRIALS } from '../../seed/trials.ts';
import { HOLDER } from './pages/phone.ts';
import { EMPTY_TRIAL, expect, test } from './support/capture-fixtures.ts';

test('acceptance 8: two entries and a photo wait in airplane mode, and are sent after it', async ({
  phone,
  capture,
  organisation,
  expectServerEntries,
}) => {
  await phone.setAirplaneMode(true);
  await capture.openForm('101', 'Measure');
  await capture.saveNumber('81');
  await capture.openForm('102', 'Note');
  await capture.saveNote('Thin stand');
  await capture.openForm('103', 'Photo');
  await capture.savePhoto('Flag leaves');
  await phone.openSyncStatus();
  await phone.expectSyncCounts({ waiting: 3 });
  await expect(phone.getText('Waiting for signal')).toHaveCount(3);
  await phone.checkScreen('sync-offline');
  expect(await organisation.listEntries()).toEqual([]);

  await phone.setAirplaneMode(false);
  await phone.expectSyncCounts({ sent: 3 });
  const entries = await expectServerEntries([
    { labels: ['101'], value: 81 },
    { labels: ['102'], text: 'Thin stand' },
    { labels: ['103'], kind: 'photo', text: 'Flag leaves' },
  ]);
  const photo = await organisation.admin.getMedia(entries[2].mediaIds[0]);
  expect([...photo.subarray(0, 3)]).toEqual([0xff, 0xd8, 0xff]);
});

test('a refused entry fails with the server’s reason until "Retry now"', async ({
  phone,
  capture,
  server,
  expectServerEntries,
}) => {
  server.setFaults({ isRefusing: true });
  await capture.openForm('101', 'Measure');
  await capture.saveNumber('64');
  await phone.tapButton('Back');
  await phone.expectText('1 entry failed to send');
  await phone.expectText('1 unsent');
  await phone.checkScreen('trials-failed');

  await phone.openSyncStatus();
  await phone.expectSyncCounts({ failed: 1 });
  await phone.expectText(/^Refused by the server: ./);
  await phone.checkScreen('sync-failed');

  server.setFaults({ isRefusing: false, isOffline: true });
  await phone.tapButton('Retry now');
  await phone.expectText(/^Can't reach server · Next attempt in \d+ s$/);
  await phone.checkScreen('sync-unreachable');

  server.setFaults({ isOffline: false });
  await phone.tapButton('Retry now');
  await phone.expectSyncCounts({ sent: 1 });
  await phone.expectText(/^Last synced /);
  await phone.checkScreen('sync-sent');
  await expectServerEntries([{ labels: ['101'], value: 64 }]);
});

test('reopening Sync status never says that nothing is waiting while an entry is', async ({
  phone,
  capture,
}) => {
  await phone.setAirplaneMode(true);
  await phone.tapButton('Back');
  await phone.openSyncStatus();
  await phone.expectText('Nothing waiting');
  await phone.tapButton('Back');
  await phone.openTrial(EMPTY_TRIAL.id);
  await capture.openForm('101', 'Measure');
  await capture.saveNumber('64');
  await phone.tapButton('Back');

  const renderedTexts = await phone.screen.evaluateHandle((screen) => {
    const texts = [];
    const observer = new MutationObserver(() => texts.push(screen.textContent));
    observer.observe(screen, { subtree: true, childList: true });
    return texts;
  });
  await phone.openSyncStatus();
  await phone.expectText('Waiting for signal');
  expect((await renderedTexts.jsonValue()).join()).not.toContain('Nothing waiting');
});

test('a revoked phone keeps its unsent entries and sends them after "Enrol again"', async ({
  phone,
  capture,
  organisation,
  expectServerEntries,
}) => {
  await phone.setAirplaneMode(true);
  await capture.openForm('102', 'Note');
  await capture.saveNote('Hare damage');
  await organisation.admin.revokeDevice(phone.device.id);
  await phone.setAirplaneMode(false);
  await phone.expectText('Device removed by administrator');
  await phone.restart();
  await phone.expectText(/^Plot 102 · /);
  await phone.checkScreen('removed');
  expect(await organisation.listEntries()).toEqual([]);

  await phone.tapButton('Enrol again');
  await organisation.admin.approveDevice(await phone.readDeviceCode());
  await expectServerEntries([{ labels: ['102'], text: 'Hare damage', recorderName: HOLDER.name }]);
});

test('low storage and a wrong clock are each warned of', async ({ phone }) => {
  await phone.setStandIn('phone', { freeBytes: 499e6 });
  await phone.suspendApp(7 * 60_000);
  await phone.expectText(/^Only 499 MB of storage is free/);
  await phone.expectText(/^This phone’s clock is 7 min fast/);
  await phone.checkScreen('trials-warnings');
});

test('a first download shows skeletons, and says so if the server stays out of reach', async ({
  installApp,
}) => {
  const phone = await installApp();
  const heldRoutes = [];
  await phone.page.route('**/sync/trials*', (route) => heldRoutes.push(route));
  await phone.enrol();
  await phone.tapButton('Add recorder');
  await expect(phone.screen.getByRole('progressbar', { name: 'Loading' })).toBeVisible();
  await phone.checkScreen('members-loading');

  await phone.setAirplaneMode(true);
  await Promise.all(heldRoutes.map((route) => route.abort()));
  await phone.page.unrouteAll();
  await phone.expectText('Nothing downloaded yet');
  await phone.checkScreen('members-not-downloaded');
  await phone.setAirplaneMode(false);
  await phone.expectText(HOLDER.name);
});

test.describe('without trials', () => {
  test.use({ trials: [[], { scope: 'test' }] });

  test('the trial list says where trials come from', async ({ phone }) => {
    await phone.expectText(
      'No trials assigned to this organisation yet — create them in the desktop tool.',
    );
    await phone.checkScreen('trials-empty');
  });
});

test.describe('with a season of trials', () => {
  test.use({ trials: [SEED_TRIALS, { scope: 'test' }], hasBasemaps: true });

  test('the trial list and Settings show which trials lack their map', async ({ phone }) => {
    await expect(phone.getText('Map not downloaded')).toHaveCount(2);
    await expect(phone.getText('Ready without signal')).toHaveCount(2);
    await phone.setAirplaneMode(true);
    await phone.expectText('Offline · Everything is sent');
    await phone.checkScreen('trials');

    await phone.tapButton('Settings');
    await expect(phone.getButton('Download map for this trial')).toHaveCount(2);
    await phone.expectText(phone.device.id);
    await phone.checkScreen('settings');
  });
});
