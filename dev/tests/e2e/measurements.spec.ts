import dayjs from 'dayjs';
import { createTrialInput } from '../../seed/trials.ts';
import { CapturePage } from './pages/capture-page.ts';
import { EMPTY_TRIAL, expect, test } from './support/capture-fixtures.ts';

const WEEK_MS = 7 * 24 * 3600_000;

test('acceptance 6: an out-of-range value warns, saves and is flagged', async ({
  phone,
  capture,
  plotDetail,
  expectServerEntries,
}) => {
  await capture.openForm('101', 'Measure');
  await phone.checkScreen('measure-empty');
  await capture.pressKeys('14');
  await expect(phone.getText(/Outside expected range/)).toBeHidden();
  await capture.pressKeys('0');
  await phone.expectText('Outside expected range (0–100)');
  await phone.checkScreen('measure-out-of-range');
  await capture.save();

  expect(await capture.listSaveHaptics()).toEqual(['warning']);
  await plotDetail.openPlot('101');
  await plotDetail.expectEntry('Height: 140 cm', ['Out of range', 'Sent']);
  await expectServerEntries([{ labels: ['101'], value: 140, outOfRange: true }]);
});

test('acceptance 7: the chosen trait is preselected on the next plot', async ({
  phone,
  capture,
  expectServerEntries,
}) => {
  await capture.openForm('101', 'Measure');
  await capture.chooseTrait('Lodging');
  await phone.tapButton('3');
  await phone.checkScreen('measure-category');
  await phone.tapButton('Save & next');

  await capture.openForm('102', 'Measure');
  await phone.tapButton(/^Lodging.*Change$/);
  await phone.checkScreen('trait-picker');
  await capture.getOption(/^Height/).click();
  await capture.pressKeys('81');
  await phone.tapButton('Save & next');

  await capture.openForm('103', 'Measure');
  await expect(phone.getButton(/^Height.*Change$/)).toBeVisible();
  await expectServerEntries([
    { labels: ['101'], traitId: 'lodging', value: '3' },
    { labels: ['102'], traitId: 'height', value: 81, outOfRange: false },
  ]);
});

test('walking into 102 while capture is open still saves on 101, and the save survives a kill', async ({
  phone,
  capture,
  expectServerEntries,
}) => {
  await phone.setStandIn('location', { permission: 'granted' });
  await phone.standInPlot('101', 0.5);
  await phone.suspendApp();
  await phone.expectText('Plot 101');
  await phone.setAirplaneMode(true);
  await phone.tapButton('Measure');
  await capture.expectPlot('101');

  await phone.standInPlot('102', 0.4);
  await expect(phone.screen.getByText(/±0\.40 m/)).toBeAttached();
  await capture.expectPlot('101');
  await capture.pressKeys('77');
  await phone.page.evaluate(() => {
    // Going back to the map would cancel the page load that stands for the kill.
    history.go = () => undefined;
    globalThis.standInStores.phone.subscribe(
      ({ playedHaptics }) => playedHaptics.includes('success') && location.assign('/'),
    );
  });
  await capture.saveButton.click();

  await phone.expectText('Who is recording?');
  await phone.setAirplaneMode(false);
  await expectServerEntries([
    { labels: ['101'], value: 77, position: { accuracyM: 0.4, source: 'phone' } },
  ]);
});

test('a full disk keeps the value and its reason on screen, and a double tap then saves one entry', async ({
  phone,
  capture,
  plotDetail,
  expectServerEntries,
}) => {
  await capture.openForm('101', 'Measure');
  await phone.setStandIn('phone', { freeBytes: 0 });
  await capture.pressKeys('-1.59<');
  await capture.saveButton.click();
  await phone.expectText('The phone’s storage is full. Free some space and try again.');
  await capture.expectValue('-1.5');
  expect(await capture.listSaveHaptics()).toEqual(['error']);
  await phone.checkScreen('measure-disk-full');

  await phone.setStandIn('phone', { freeBytes: 24e9 });
  await capture.saveButton.evaluate((button) => {
    button.click();
    button.click();
  });
  await capture.expectClosed();
  await plotDetail.openPlot('101');
  await expect(plotDetail.entries).toHaveCount(1);
  expect(await capture.listSaveHaptics()).toEqual(['error', 'warning']);
  await expectServerEntries([{ value: -1.5, revision: 1 }]);
});

for (const locale of ['en-GB', 'cs-CZ']) {
  test(`1,5 and 1.5 are both stored as 1.5 in the ${locale} locale`, async ({
    installApp,
    expectServerEntries,
  }) => {
    const phone = await installApp({ locale });
    const capture = new CapturePage(phone);
    await phone.setUp();
    await phone.openTrial(EMPTY_TRIAL.id);
    for (const [label, text] of [
      ['101', '1,5'],
      ['102', '1.5'],
    ]) {
      await capture.openForm(label, 'Measure');
      await capture.sendScannerKeys(text);
      await capture.expectClosed();
    }

    await capture.openForm('103', 'Measure');
    await capture.sendScannerKeys('1,5.');
    await phone.expectText(/^“1,5\.” isn’t a number/);
    await capture.saveNumber('<<<.5');
    await expectServerEntries([{ value: 1.5 }, { value: 1.5 }, { value: 1.5 }]);
  });
}

test('subsamples hold the plot until the last, and a visit can be finished later', async ({
  phone,
  capture,
  expectServerEntries,
}) => {
  const saveSubsample = async (subsampleNumber, keys) => {
    await phone.expectText(`Subsample ${subsampleNumber} of 5`);
    await capture.pressKeys(keys);
    await capture.saveButton.click();
  };
  await capture.openForm('101', 'Measure');
  await capture.chooseTrait('Ear length');
  await saveSubsample(1, '90');
  await saveSubsample(2, '90');
  await saveSubsample(3, '45');
  await phone.expectText('Mean 75 mm');
  await phone.checkScreen('measure-subsamples');
  await phone.tapButton('Finish');

  await capture.openForm('101', 'Measure');
  await capture.getOption(/^Subsample 2 of 5/).click();
  await saveSubsample(2, '92');
  await saveSubsample(4, '88');
  await saveSubsample(5, '91');
  await capture.expectClosed();
  await expectServerEntries(
    [90, 90, 45, 92, 88, 91].map((value, index) => ({
      labels: ['101'],
      value,
      subsampleNumber: [1, 2, 3, 2, 4, 5][index],
    })),
  );
});

test('dates, scanned text and missing reasons are saved, and a score a week later keeps the first', async ({
  phone,
  capture,
  expectServerEntries,
}) => {
  const earlierDate = dayjs().subtract(1, 'month').date(15);
  await capture.openForm('101', 'Measure');
  await capture.chooseTrait('Heading date');
  await capture.saveButton.click();
  await expect(phone.screen.getByRole('alert')).toHaveText('Choose a day');
  await phone.tapButton('Today');
  await phone.checkScreen('measure-date');
  await phone.tapButton('Other day');
  await phone.checkScreen('calendar');
  await phone.tapButton('Previous month');
  await capture.getOption(earlierDate.format('D MMM YYYY')).click();
  await capture.save();

  await capture.openForm('102', 'Measure');
  await capture.chooseTrait('Off-types');
  await capture.sendScannerKeys('000417');
  await capture.openForm('102', 'Measure');
  await phone.expectText('Already recorded today: 000417, by Amara Okafor');
  await phone.checkScreen('measure-text');

  await phone.suspendApp(WEEK_MS);
  await phone.unlock();
  await phone.openTrial(EMPTY_TRIAL.id);
  await capture.openForm('102', 'Measure');
  await phone.tapButton('Can’t score');
  await phone.checkScreen('missing-reason');
  await phone.tapButton('Animal damage');
  await capture.expectClosed();
  const entries = await expectServerEntries([
    { labels: ['101'], value: earlierDate.format('YYYY-MM-DD') },
    { labels: ['102'], traitId: 'off-types', value: '000417' },
    { labels: ['102'], traitId: 'off-types', missingReason: 'Animal damage' },
  ]);
  expect(entries[2].value).toBeUndefined();
});

test('editing a value whose trait the phone lacks says so, and an archived trial offers no Continue', async ({
  phone,
  capture,
  plotDetail,
  organisation,
}) => {
  await capture.openForm('101', 'Measure');
  await capture.saveNumber('64');
  await plotDetail.openPlot('101');
  await phone.page.route('**/sync/trials?*', async (route) => {
    const response = await route.fetch();
    const page = await response.json();
    const traits = page.traits.filter(({ id }) => id !== 'height');
    await route.fulfill({ response, json: { ...page, traits } });
  });
  const archivedTrial = { ...createTrialInput(EMPTY_TRIAL), archived: true };
  await organisation.admin.publishTrial(EMPTY_TRIAL.id, archivedTrial);
  await phone.suspendApp();

  await plotDetail.chooseAction('Measurement: 64', 'Edit');
  await phone.expectText('This trait isn’t on this phone yet');
  await phone.restart();
  await phone.unlock();
  await phone.expectText('No trials yet');
  await expect(phone.getButton(/^Continue/)).toBeHidden();
  await phone.page.unrouteAll({ behavior: 'wait' });
});
