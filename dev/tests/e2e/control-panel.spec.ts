import { seedOrganisation } from '../../seed/seed-organisation.ts';
import { WHEAT_TRIAL } from '../../seed/trials.ts';
import { CapturePage } from './pages/capture-page.ts';
import { MapPage } from './pages/map-page.ts';
import { HOLDER } from './pages/phone.ts';
import { expect, test } from './support/fixtures.ts';

test('a newcomer records a first value using only the phone and the control panel', async ({
  installApp,
  server,
}) => {
  await seedOrganisation({
    baseUrl: server.url,
    apiKey: server.getState().apiKey,
    trials: [WHEAT_TRIAL],
  });
  const phone = await installApp({ isPanelHidden: false, viewport: { width: 1280, height: 900 } });
  const panel = phone.page.locator('#panel');
  const map = new MapPage(phone);
  await panel.getByRole('button', { name: 'Approve' }).click();
  expect(await phone.screen.boundingBox()).toMatchObject({ width: 390, height: 844 });
  await phone.addRecorder(HOLDER);
  await phone.unlock();
  await phone.tapRow(WHEAT_TRIAL.name);
  await map.expectTarget('101', 'You are here');
  await map.openCapture('Measure');
  await new CapturePage(phone).saveNumber('72');
  await panel.getByRole('button', { name: 'Step on' }).click();
  await map.expectTarget('102', 'You are here');

  await panel.getByLabel('Lock the screen').check();
  await expect(panel.getByText('Location indicator: off')).toBeVisible();
  await panel.getByRole('button', { name: 'Revoke' }).click();
  await expect(panel.getByRole('button', { name: 'Revoke' })).toBeDisabled();
  await panel.getByLabel('Lock the screen').uncheck();
  await phone.expectText('Device removed by administrator');

  await panel.getByRole('button', { name: 'Reset phone' }).click();
  await phone.expectText('Enrol this phone');
});
