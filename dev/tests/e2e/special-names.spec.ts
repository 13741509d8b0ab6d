import { EMPTY_TRIAL, expect, test } from './support/capture-fixtures.ts';

const formatLabel = ({ row, range }) =>
  `Müller/50% "Nord" 2027_WHEAT_IRRIGATED_REP_${range}0${row}`;
const LABEL = formatLabel({ row: 1, range: 1 });
const TRAIT_NAME = 'Blüte / "Ähre" in %, on the main stem and first tiller';
const CATEGORIES = Array.from({ length: 100 }, (_, index) => `GS${index} "Blüte" 50% / main stem`);

const SPECIAL_TRIAL = {
  ...EMPTY_TRIAL,
  id: 'Süd/N%41 "a" (2027) #1?',
  name: 'Süd/50% "N"',
  traits: [
    ...Array.from({ length: 14 }, (_, index) => ({
      id: `count-${index}`,
      name: `Count ${index}`,
      type: 'numeric',
    })),
    { id: 'ü/%"', name: TRAIT_NAME, type: 'categorical', categories: CATEGORIES },
  ],
  layoutOptions: {
    ...EMPTY_TRIAL.layoutOptions,
    rowCount: 3,
    rangeCount: 1,
    formatLabel,
    getProperties: () => ({
      treatment: 'Düngung 50% / "spät", with a second application at flag leaf',
      ...Object.fromEntries(Array.from({ length: 8 }, (_, index) => [`column_${index}`, index])),
    }),
  },
};

test.use({ trials: [[SPECIAL_TRIAL], { scope: 'test' }] });

test('/ % " and ü in labels, trait names and the trial id are shown as typed, and photos upload', async ({
  phone,
  capture,
  plotDetail,
  expectServerEntries,
}) => {
  expect(LABEL).toHaveLength(46);
  await phone.tapButton('Settings');
  await phone.expectText(/^No imagery to download/);
  await phone.tapButton('Back');
  await capture.openForm(LABEL, 'Measure');
  await phone.tapRow('Change');
  await capture.getField('Search traits').fill('blute');
  await phone.checkScreen('long-trait-search');
  await phone.getText(TRAIT_NAME).click();
  await phone.tapButton(CATEGORIES[65]);
  await phone.checkScreen('long-measure');

  await phone.restart();
  await phone.unlock();
  await capture.resumeDraft(LABEL);
  await capture.save();
  await capture.openForm(LABEL, 'Photo');
  await capture.savePhoto('50% "grün" / gelb');

  await plotDetail.openPlot(LABEL);
  await plotDetail.expectEntry(`${TRAIT_NAME}: ${CATEGORIES[65]}`, ['Sent']);
  await plotDetail.expectEntry('50% "grün" / gelb', ['Sent']);
  await phone.checkScreen('long-plot-detail');
  await phone.tapButton('Show all 9');
  await phone.expectText('Column_7');
  await expectServerEntries([
    { labels: [LABEL], traitId: 'ü/%"', value: CATEGORIES[65] },
    { labels: [LABEL], kind: 'photo', text: '50% "grün" / gelb' },
  ]);
});
