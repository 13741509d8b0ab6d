import dayjs from 'dayjs';
import { CapturePage } from './pages/capture-page.ts';
import { MapPage } from './pages/map-page.ts';
import { expectStoredValues, ScoringPage } from './pages/scoring-page.ts';
import { expect, test } from './support/fixtures.ts';

test('a number is flagged, corrected and undone, and a failed write advances nothing', async ({
  phone,
  organisation,
}) => {
  const scoring = new ScoringPage(phone);
  await phone.openTrial();
  await scoring.openSetup();
  await phone.checkScreen('scoring-setup');
  await scoring.confirmSetup();

  await scoring.saveNumbers(140);
  await scoring.expectPlot('102');
  await scoring.expectText('Outside expected range (0–100)');
  await scoring.expectText('Saved 140 cm on 101');
  expect((await phone.getStandIn('phone', 'playedHaptics')).at(-1)).toBe('warning');
  await scoring.tapKeys('8');
  await phone.checkScreen('scoring-flagged');
  await scoring.tapKeys('Skip');
  await scoring.expectText('Save or undo the typed value first');
  await scoring.tapKeys('Undo', 'Previous');
  await scoring.expectText('Recorded 140 cm');
  await scoring.saveNumbers(40, 55);
  await scoring.tapKeys('Undo', 'Skip', 'Can’t score');
  await phone.tapButton('Animal damage');
  await scoring.expectPlot('104');
  await scoring.waitBetweenTaps();

  await phone.setStandIn('phone', { freeBytes: 0 });
  await scoring.saveNumbers(62);
  await scoring.expectText('Not saved: 62 cm on 104');
  await scoring.expectText('storage is full');
  await scoring.expectPlot('104');
  await phone.checkScreen('scoring-failed');
  await phone.setStandIn('phone', { freeBytes: 1e10 });
  await scoring.tapKeys('Try again');
  await scoring.expectPlot('105');

  await expectStoredValues(organisation, ['101=40', '103=Animal damage', '104=62']);
  const corrected = (await organisation.listEntries()).find(({ value }) => value === 40);
  expect(corrected).toMatchObject({ revision: 2, outOfRange: false });
});

test('a visit takes five subsamples, two of them equal, then a date and a single key', async ({
  phone,
  organisation,
}) => {
  const scoring = new ScoringPage(phone);
  await phone.openTrial();
  await scoring.start(['Ear length', 'Heading date', 'Yellow rust'], {
    options: ['Single key', 'Read back'],
  });
  await scoring.saveNumbers(80, 75);
  await scoring.expectText('3 of 5');
  await scoring.expectText('Mean 77.5 mm');
  await phone.checkScreen('scoring-subsamples');
  await scoring.saveNumbers(80, 90, 85);
  await phone.checkScreen('scoring-date');
  await scoring.tapKeys('Today', '4');
  await scoring.expectPlot('102');
  expect(await phone.getStandIn('phone', 'spokenText')).toBe('4. Plot 102. Ear length');
  await scoring.saveNumbers(70);
  await scoring.tapKeys('Finish');
  await scoring.expectText('Heading date');
  await scoring.openOptions();
  await phone.checkScreen('scoring-options');

  const values = [80, 75, 80, 90, 85, dayjs().format('YYYY-MM-DD'), 4];
  await expectStoredValues(organisation, [...values.map((value) => `101=${value}`), '102=70']);
});

test('a keyboard scanner’s 000417 and Enter save once, with the leading zeros', async ({
  phone,
  organisation,
}) => {
  const scoring = new ScoringPage(phone);
  await phone.openTrial();
  await scoring.start(['Off-types']);
  await new CapturePage(phone).sendScannerKeys('000417');
  await scoring.expectPlot('102');
  await scoring.waitBetweenTaps();
  await phone.page.keyboard.type('000418\n\n');
  await scoring.expectPlot('103');
  await expect(scoring.panel.getByRole('textbox', { name: 'Value' })).toHaveValue('');
  await phone.checkScreen('scoring-text');
  await expectStoredValues(organisation, ['101=000417', '102=000418']);
});

test('a recorder who missed a tap shifts the run of values at the turn', async ({
  phone,
  organisation,
}) => {
  const scoring = new ScoringPage(phone);
  await phone.openTrial();
  await new MapPage(phone).findPlot('106');
  await scoring.start(['Lodging']);
  // The tap for 108 is missed, so 210's score ends the pass.
  await scoring.tapKeys('6', '7', '9', '1', '2');
  await scoring.expectTitle('Are you at 210?');
  await scoring.expectText('Say yes only if your last score was for 110.');
  await phone.checkScreen('scoring-turn');
  await scoring.tapKeys('No, out of step');
  const getRow = (label) => scoring.sheet.getByRole('checkbox', { name: new RegExp(`^${label}`) });
  await getRow('108').click();
  await expect(getRow('108')).toContainText('9 → No value');
  await expect(getRow('109')).toContainText('1 → 9');
  await expect(getRow('210')).toContainText('No value → 2');
  await phone.checkScreen('scoring-review');
  await phone.tapButton('Move 3 values one plot forward');
  await scoring.expectTitle('Are you at 209?');

  await expectStoredValues(organisation, ['106=6', '107=7', '109=9', '110=1', '210=2']);
  const revisions = (await organisation.listEntries()).map(({ revision }) => revision);
  expect(revisions.sort()).toEqual([1, 1, 2, 2, 2]);
});

test('following the position never moves a half-typed value, and needs a proposal', async ({
  phone,
  organisation,
}) => {
  const scoring = new ScoringPage(phone);
  await phone.openTrial();
  await phone.standInPlot('202', 0.5);
  await scoring.start(null, { mode: 'Follow my position' });
  await scoring.expectPlot('202');
  await scoring.tapKeys('Can’t score');
  await scoring.sheet.getByRole('button', { name: 'Close' }).click();
  await phone.standInPlot('203');
  await scoring.expectPlot('203');
  await scoring.expectText('You are here');
  await phone.checkScreen('scoring-position');
  await scoring.tapKeys('7');
  await phone.standInPlot('204');
  await scoring.expectText('You are standing in 204');
  await phone.page.waitForTimeout(1200);
  await scoring.saveNumbers(5);
  await scoring.expectPlot('204');
  await scoring.saveNumbers(80);
  await scoring.expectTitle('Walk to the next plot');

  await phone.standInPlot('205', 15);
  await scoring.expectTitle('Position uncertain — tap a plot');
  await expect(scoring.getKey('Save')).toBeDisabled();
  await phone.checkScreen('scoring-position-uncertain');
  await expectStoredValues(organisation, ['203=75', '204=80']);
});
