import { createTrialInput, WHEAT_TRIAL } from '../../seed/trials.ts';
import { CapturePage } from './pages/capture-page.ts';
import { MapPage } from './pages/map-page.ts';
import { Phone } from './pages/phone.ts';
import { expect, test } from './support/fixtures.ts';

test('a trial without traits says so and takes notes, also with location switched off', async ({
  installApp,
  organisation,
}) => {
  await organisation.admin.publishTrial(WHEAT_TRIAL.id, {
    ...createTrialInput(WHEAT_TRIAL),
    traits: [],
  });
  const phone = await installApp();
  await phone.setUp();
  await phone.setStandIn('location', { isServiceEnabled: false });
  await phone.openTrial();
  await phone.expectText('No traits in this trial’s protocol');
  await phone.expectText('Location is switched off');
  await phone.checkScreen('map-no-traits');

  const capture = new CapturePage(phone);
  await new MapPage(phone).findPlot('101');
  await expect(phone.getButton('Measure')).toBeDisabled();
  await phone.tapButton('Note');
  await capture.saveNote('Not sown');
  await expect
    .poll(() => organisation.listEntries())
    .toMatchObject([{ labels: ['101'], text: 'Not sown' }]);
});

test('a database that does not open shows the reason and a retry', async ({ phone }) => {
  // The first tab holds the database's lock.
  const secondTab = new Phone(await phone.page.context().newPage(), phone.admin);
  await secondTab.restart();
  await secondTab.expectText('Plotside couldn’t start');
  await expect(secondTab.getButton('Try again')).toBeEnabled();
  await secondTab.checkScreen('start-failed');
});
