import { publishTrialRequestSchema } from '@plotside/core';
import { planTrialPublication } from '@plotside/core/layout';
import { listCorpusLayouts, readCorpusJson } from '../support/corpus.ts';

export const SOURCE_FILES = [
  ['lamberton-soybean-block', { label: 'ID' }],
  ['lamberton-soybean-block', { label: 'id' }, 'source-projected.geojson'],
  ['las-rosas-maize-2001', { label: 'OBS', treatment: 'N' }],
  ['maricopa-lettuce', { label: 'ID', treatment: 'genotype' }],
  ['maricopa-wheat', { label: 'Id', row: 'column' }],
  ['ohio-on-farm', { label: 'GRIDID', row: 'GRIDX', range: 'GRIDY' }],
].map(([name, propertyNames, fileName = 'source.geojson']) => ({ name, fileName, propertyNames }));

export const LAYOUT_FILES = [
  ...listCorpusLayouts().map((name) => ({ name, fileName: 'plots.geojson' })),
  ...SOURCE_FILES,
];

export function createCorpusRequest(layout, propertyNames) {
  const traits = readCorpusJson('trials', 'wheat-traits.json');
  return { name: 'Corpus trial', season: '2027', traits, layout, propertyNames };
}

export function planCorpusLayout(layout, propertyNames, trialId = 'trial') {
  const request = publishTrialRequestSchema.parse(createCorpusRequest(layout, propertyNames));
  return planTrialPublication({ orgId: 'org', trialId, request });
}
