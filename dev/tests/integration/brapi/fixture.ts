import { randomUUID } from 'node:crypto';
import { expect } from 'vitest';
import { generateLayout } from '../../../seed/layout-generator.ts';
import { createTenant } from '../api/fixtures.ts';
import { createEdit, createJpeg, createTrialBody, LAYOUT_OPTIONS } from '../contract/fixtures.ts';

export const NEXT_WEEK = '2026-06-08T09:30:00.000Z';
export const REMARK = 'Hare damage, "patchy"\nnorth end';
export const ID_FIELDS = {
  programs: 'programDbId',
  seasons: 'seasonDbId',
  trials: 'trialDbId',
  studies: 'studyDbId',
  observationunits: 'observationUnitDbId',
  variables: 'observationVariableDbId',
  observations: 'observationDbId',
  images: 'imageDbId',
  samples: 'sampleDbId',
};

/** An organisation with every kind of entry in `trial`, and one height in the archived `oldTrial`. */
export async function createBrapiFixture(api) {
  const tenant = await createTenant(api);
  const { admin, phone, trial } = tenant;
  const layout = generateLayout({
    ...LAYOUT_OPTIONS,
    getProperties: ({ row, range }) => ({
      treatment: `N${row}`,
      BLOCK: `B${range}`,
      Replicate: range,
      seedLot: '007',
    }),
  });
  const body = createTrialBody({ layout, crop: 'Wheat', season: 'Winter 2025/26' });
  await admin.publishTrial(trial.id, body);
  layout.features.pop();
  await admin.publishTrial(trial.id, body);
  const oldTrial = await tenant.publishTrial('oats: 2024/ü');
  await admin.publishTrial(
    oldTrial.id,
    createTrialBody({ name: 'Oats', season: 'Dry', archived: true }),
  );

  const plotIds = trial.plots.map(({ id }) => id);
  const mediaIds = [randomUUID(), randomUUID()].sort();
  for (const mediaId of mediaIds) await phone.uploadMedia(mediaId, createJpeg());
  const position = { lat: 52.2, lon: 0.1, accuracyM: 0.02, source: 'external' };
  const sample = { sampleCode: 'KT-0001', sampleType: 'Leaf', status: 'collected' };
  const entries = [
    { value: 4, position },
    { value: 99 },
    { value: 140, outOfRange: true, subsampleNumber: 2 },
    { value: 0, plotIds: plotIds.slice(3) },
    { value: undefined, missingReason: 'Grazed', plotIds: [plotIds[1]] },
    { value: 42.5, recordedAt: NEXT_WEEK, revisedAt: NEXT_WEEK },
    { traitId: 'stage', value: '007' },
    { traitId: 'remark', value: REMARK },
    { kind: 'note', text: 'Wet' },
    { kind: 'photo', mediaIds, plotIds: plotIds.slice(0, 3), text: 'Rust', position },
    { kind: 'photo', mediaIds: [mediaIds[0]] },
    { kind: 'sample', sample },
    { kind: 'sample', sample: { ...sample, sampleCode: 'KT-0002' }, plotIds: plotIds.slice(1, 3) },
  ].map(trial.createRevision);
  await phone.uploadRevisions(entries);
  await phone.uploadRevisions([oldTrial.createRevision({ value: 77 })]);
  await phone.uploadRevisions([
    createEdit(entries[0], { value: 42.5 }),
    createEdit(entries[1], { deleted: true }),
  ]);
  await admin.setSampleStatus(entries.at(-1).id, 'received');

  const callBrapi = (service, query = {}) =>
    tenant.sendAsAdmin(`GET /brapi/v2/${service}?${new URLSearchParams(query)}`);

  async function listRecords(service, query) {
    const { status, body } = await callBrapi(service, query);
    expect(status, JSON.stringify(body)).toBe(200);
    return body.result.data;
  }

  return { ...tenant, oldTrial, plotIds, entries, callBrapi, listRecords };
}
