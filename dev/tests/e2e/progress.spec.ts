import { randomUUID } from 'node:crypto';
import { heatRamp } from '@plotside/core/tokens';
import { WHEAT_TRIAL } from '../../seed/trials.ts';
import { enrolDevice } from '../../support/device-client.ts';
import { MapPage } from './pages/map-page.ts';
import { COLLEAGUE } from './pages/phone.ts';
import { expectStoredValues, ScoringPage } from './pages/scoring-page.ts';
import { expect, test } from './support/fixtures.ts';

const WEEK_MS = 7 * 24 * 60 * 60_000;
const layoutOptions = { ...WHEAT_TRIAL.layoutOptions, rowCount: 4, rangeCount: 2 };

test.use({ trials: [[{ ...WHEAT_TRIAL, layoutOptions }], { scope: 'test' }] });

test('a week later a new round starts at 0 of 8, unbiased, and both values exist', async ({
  phone,
  organisation,
}) => {
  const scoring = new ScoringPage(phone);
  await phone.openTrial();
  await scoring.start(['Lodging']);
  await scoring.tapKeys('2', '3');
  await scoring.stop();
  await phone.suspendApp(WEEK_MS);
  await phone.unlock();
  await phone.openTrial();

  await expect(phone.getButton('Progress: 2 of 8')).toBeVisible();
  await phone.expectText('New round of Lodging?');
  await phone.checkScreen('round-question');
  await scoring.openSetup();
  await phone.checkScreen('round-question-setup');
  await phone.tapButton('New round');
  await scoring.setup.getByRole('switch', { name: 'Skip recorded' }).click();
  await scoring.confirmSetup();
  await scoring.expectPlot('101');
  await scoring.expectText('0 of 8');

  const { treatment } = phone.plots.find(({ label }) => label === '101');
  await expect(scoring.panel).not.toContainText(new RegExp(`${treatment}|Earlier|Recorded`));
  await scoring.chooseItems(['Lodging'], ['Show treatment']);
  await scoring.expectText(`${treatment} · Earlier round: 2`);
  await phone.checkScreen('scoring-revealed');
  await scoring.tapKeys('7');
  await scoring.stop();
  await expectStoredValues(organisation, ['101=2', '101=7', '102=3']);

  await phone.tapButton('Progress: 1 of 8');
  await phone.tapRow('Round');
  await phone.checkScreen('round-choices');
  await phone.screen.getByRole('radio', { name: 'From the beginning' }).click();
  await phone.expectText('2 of 8');
  await phone.tapButton('Back');
  await expect(phone.getButton('Start scoring')).toBeVisible();
  await expect(phone.getText('New round of Lodging?')).toBeHidden();
});

test('before leaving the field, each plot to check is one tap away', async ({
  phone,
  organisation,
  server,
}) => {
  const map = new MapPage(phone);
  const scoring = new ScoringPage(phone);
  const showFindings = (name) => phone.screen.getByRole('radio', { name }).click();
  await phone.openTrial();
  await scoring.start();
  await scoring.saveNumbers(60, 140);
  await scoring.tapKeys('Skip', 'Skip');
  await scoring.confirmTurn('204');
  await scoring.saveNumbers(70, 75, 80, 90);
  await scoring.expectTitle('End of the walk');
  await phone.checkScreen('scoring-end');
  await scoring.tapKeys('Before leaving the field');
  await phone.expectText('6 of 8');

  const colleague = (await organisation.admin.listMembers()).find(
    ({ displayName }) => displayName === COLLEAGUE.name,
  );
  const device = await enrolDevice(server.url, organisation.admin, 'Second phone');
  await device.uploadRevisions(
    ['101', '103'].map((label) => ({
      id: randomUUID(),
      trialId: WHEAT_TRIAL.id,
      plotIds: [map.getPlot(label).id],
      kind: 'measurement',
      traitId: 'height',
      value: 65,
      outOfRange: false,
      mediaIds: [],
      recorderId: colleague.id,
      recorderName: COLLEAGUE.name,
      recordedAt: new Date().toISOString(),
      revision: 1,
      deleted: false,
    })),
  );
  await phone.suspendApp();
  await phone.expectText('7 of 8');
  await phone.expectText('Plot 104');
  await showFindings('Recorders differ (1)');
  await phone.expectText('Amara Okafor: 60 cm Tom Whitlock: 65 cm');
  await phone.checkScreen('progress');

  await showFindings('Flagged (1)');
  await phone.tapRow('Plot 102');
  await scoring.expectPlot('102');
  await scoring.saveNumbers(62);
  await scoring.expectText('Already recorded by Tom Whitlock');
  await expect(scoring.panel).not.toContainText('65');
  await scoring.tapKeys('Previous', 'Previous');
  await scoring.expectText('Recorded 60 cm');
  await scoring.stop();
  await phone.tapButton('Progress: 7 of 8');
  await phone.tapRow('Plot 104');
  await map.expectTarget('104');

  await phone.tapButton('Progress: 7 of 8');
  await phone.tapButton('Show heat map');
  const legend = phone.screen.getByRole('group', { name: 'Heat map legend' });
  await expect(legend).toContainText(/< 65.*≥ 90/);
  const colors = await map.listDrawnValues('fills', 'color');
  expect(colors).toHaveLength(6);
  expect(heatRamp).toEqual(expect.arrayContaining(colors));
  await phone.checkScreen('heat-map');
  await phone.tapButton('Hide');
  await expect(legend).toBeHidden();
});

test('the plots left at the end of a walk are scored in one more walk', async ({ phone }) => {
  const scoring = new ScoringPage(phone);
  await phone.openTrial();
  await scoring.start(['Lodging']);
  await scoring.tapKeys('1', 'Skip', '3', 'Skip');
  await scoring.confirmTurn('204');
  await scoring.tapKeys('5', '6', '7', '8', 'Score the 2 plots left');
  for (const label of ['102', '104']) {
    await scoring.expectPlot(label);
    await scoring.waitBetweenTaps();
    await scoring.tapKeys('2');
  }
  await scoring.tapKeys('Before leaving the field');
  await phone.expectText('Nothing left to check');
  await phone.checkScreen('progress-complete');
  await phone.tapButton('Show heat map');
  await expect(scoring.panel).toBeHidden();
  await phone.checkScreen('heat-map-categories');
});
