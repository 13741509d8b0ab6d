import { randomUUID } from 'node:crypto';
import { MAX_ID_LENGTH, trialSyncPageSchema } from '@plotside/core';
import { expect, test } from 'vitest';
import { generateLayout } from '../../../seed/layout-generator.ts';
import { createTrialBody, expectError, LAYOUT_OPTIONS, TRAITS } from './fixtures.ts';

const createLayout = (overrides) => generateLayout({ ...LAYOUT_OPTIONS, ...overrides });
const listIds = (items) => items.map(({ id }) => id).toSorted();

export function defineTrialTests({ organisation }) {
  const putTrial = (id, overrides) =>
    organisation.sendAsAdmin(`PUT /admin/trials/${id}`, createTrialBody(overrides));

  /** Follows `hasMore` from `since` to the end. */
  async function downloadTrials(since = '') {
    const { body } = await organisation.phone.send(
      `GET /sync/trials?${new URLSearchParams({ since })}`,
    );
    const page = trialSyncPageSchema.parse(body);
    if (!page.hasMore) return page;
    const rest = await downloadTrials(page.cursor);
    for (const field of ['trials', 'plots', 'traits']) rest[field].unshift(...page[field]);
    return rest;
  }

  test('a published trial reaches the phone with its computed fields', async () => {
    const { cursor } = await downloadTrials();
    const layout = createLayout({
      rotationDeg: 30,
      getProperties: ({ range }) => ({ treatment: '012', block: range }),
    });
    const response = await putTrial('rotated', { crop: 'Wheat', layout });
    const { trials, plots, traits } = await downloadTrials(cursor);

    expect(response.body).toEqual({ id: 'rotated', plotCount: 6, warnings: [] });
    expect(trials).toMatchObject([
      {
        id: 'rotated',
        orgId: organisation.orgId,
        name: 'Wheat',
        season: '2026',
        crop: 'Wheat',
        plotCount: 6,
        archived: false,
      },
    ]);
    expect(plots).toHaveLength(6);
    expect(plots.find(({ label }) => label === '203')).toMatchObject({
      trialId: 'rotated',
      row: 3,
      range: 2,
      treatment: '012',
      attributes: { block: 2 },
      minWidthM: expect.closeTo(2, 2),
    });
    expect(traits).toMatchObject(
      TRAITS.map((trait, index) => ({
        ...trait,
        protocolId: trials[0].protocolId,
        order: index + 1,
        subsampleCount: 1,
      })),
    );
    expect(await organisation.admin.getTrial('rotated')).toEqual({
      trial: trials[0],
      plots,
      traits,
    });
    expect(await organisation.admin.listTrials()).toContainEqual(trials[0]);
  });

  test.each(['N/2026 50% "früh"?', 'ü'.repeat(MAX_ID_LENGTH)])(
    'the trial id %s works in paths and queries',
    async (id) => {
      const trial = await organisation.publishTrial(id);
      const revision = trial.createRevision();
      await organisation.phone.uploadRevisions([revision]);

      expect((await trial.downloadEntries()).entries).toEqual([revision]);
      expect(await organisation.admin.listEntries(id)).toEqual([revision]);
    },
  );

  test('a body with a byte-order mark is accepted', async () => {
    const text = `\uFEFF${JSON.stringify(createTrialBody())}`;

    expect(
      (await organisation.sendAsAdmin('PUT /admin/trials/with-bom', text)).body.plotCount,
    ).toBe(6);
  });

  test('a cursor yields only the changed trials, whole, and always all members', async () => {
    const trial = await organisation.publishTrial();
    await organisation.publishTrial();
    const { cursor, members, serverEpoch } = await downloadTrials();
    const emptyPage = await downloadTrials(cursor);
    expect(members).toContainEqual(organisation.member);
    expect(emptyPage).toMatchObject({ trials: [], plots: [], traits: [], members, serverEpoch });

    await putTrial(trial.id, { name: 'Renamed' });

    const page = await downloadTrials(emptyPage.cursor);
    expect(page.trials).toMatchObject([{ id: trial.id, name: 'Renamed' }]);
    expect(listIds(page.plots)).toEqual(listIds(trial.plots));
    expect(page.traits).toHaveLength(TRAITS.length);
  });

  test('a cursor skips no trial that is published during the download', async () => {
    let { cursor } = await downloadTrials();
    const trialIds = Array.from({ length: 16 }, () => randomUUID());
    let isPublishing = true;
    const publications = Promise.all(trialIds.map((id) => putTrial(id))).finally(
      () => (isPublishing = false),
    );

    const downloadedTrials = [];
    for (let isLastPass = false; !isLastPass;) {
      isLastPass = !isPublishing;
      const page = await downloadTrials(cursor);
      downloadedTrials.push(...page.trials);
      cursor = page.cursor;
    }

    await publications;
    expect(listIds(downloadedTrials)).toEqual(trialIds.toSorted());
  });

  test('republishing archives absent plots and traits, and restores them when they return', async () => {
    const trial = await organisation.publishTrial();
    const { cursor } = await downloadTrials();
    await putTrial(trial.id, { traits: TRAITS.slice(1), layout: createLayout({ rangeCount: 1 }) });

    const { trials, plots, traits } = await downloadTrials(cursor);
    expect(trials[0].plotCount).toBe(3);
    expect(listIds(plots.filter(({ archived }) => archived))).toEqual(
      listIds(trial.plots.filter(({ range }) => range === 2)),
    );
    expect(listIds(traits.filter(({ archived }) => archived))).toEqual(['height']);

    await putTrial(trial.id);
    const restored = await organisation.admin.getTrial(trial.id);
    expect(restored.plots).toEqual(trial.plots);
    expect(restored.traits.filter(({ archived }) => archived)).toEqual([]);
  });

  test('work done offline is accepted after the office archives everything that it refers to', async () => {
    const trial = await organisation.publishTrial();
    const member = await organisation.admin.createMember({ displayName: 'Henrik Sørensen' });
    const revisions = [
      trial.createRevision({
        plotIds: [trial.plots.find(({ range }) => range === 2).id],
        recorderId: member.id,
      }),
      trial.createRevision({ traitId: 'stage', value: '12' }),
    ];
    await organisation.admin.updateMember(member.id, { active: false, displayName: 'H. Sørensen' });
    await organisation.admin.publishTrial(
      trial.id,
      createTrialBody({
        archived: true,
        traits: [{ ...TRAITS[1], name: 'Growth stage', categories: ['13'] }],
        layout: createLayout({ rangeCount: 1 }),
      }),
    );

    await organisation.phone.uploadRevisions(revisions);

    expect((await organisation.admin.getTrial(trial.id)).trial.archived).toBe(true);
    expect((await trial.downloadEntries()).entries).toEqual(revisions);
  });

  test('a plot, trait and member added after the first upload take entries at once', async () => {
    const trial = await organisation.publishTrial();
    await organisation.phone.uploadRevisions([trial.createRevision()]);
    const traits = [...TRAITS, { id: 'yield', name: 'Yield', type: 'numeric' }];
    await putTrial(trial.id, { traits, layout: createLayout({ rangeCount: 3 }) });
    const plot = (await organisation.admin.getTrial(trial.id)).plots.find(
      ({ range }) => range === 3,
    );
    const member = await organisation.admin.createMember({ displayName: 'Tom Whitlock' });

    const revision = trial.createRevision({
      plotIds: [plot.id],
      traitId: 'yield',
      recorderId: member.id,
    });

    expect((await organisation.phone.send('POST /entries', revision)).status).toBe(200);
  });

  test.each([
    ['type', { id: 'height', name: 'Height', type: 'text', unit: 'cm' }],
    ['unit', { ...TRAITS[0], unit: 'mm' }],
  ])('changing a trait’s %s is a conflict', async (field, trait) => {
    const { id } = await organisation.publishTrial();
    const storedDetail = await organisation.admin.getTrial(id);

    expectError(
      await putTrial(id, { traits: [trait], allowGeometryChange: true }),
      409,
      'trait_conflict',
      field,
    );
    expect(await organisation.admin.getTrial(id)).toEqual(storedDetail);
  });

  test('moving a plot by more than half its width needs allowGeometryChange', async () => {
    const { id } = await organisation.publishTrial();
    expect((await putTrial(id, { layout: createLayout({ rowGapM: 0.6 }) })).status).toBe(200);
    const storedDetail = await organisation.admin.getTrial(id);
    const layout = createLayout({ rowGapM: 1.3 });

    expectError(
      await putTrial(id, { layout }),
      409,
      'geometry_conflict',
      '103',
      'allowGeometryChange',
    );
    expect(await organisation.admin.getTrial(id)).toEqual(storedDetail);

    await putTrial(id, { layout, allowGeometryChange: true });
    const { trial, plots } = await organisation.admin.getTrial(id);
    expect(trial.layoutVersion).not.toBe(storedDetail.trial.layoutVersion);
    expect(listIds(plots)).toEqual(listIds(storedDetail.plots));
  });

  test('a change to a member keeps the other fields and reaches the phone', async () => {
    const { cursor } = await downloadTrials();
    const member = await organisation.admin.createMember({ displayName: ' Zuzana Dvorakova ' });
    expect(member).toEqual({
      id: expect.any(String),
      displayName: 'Zuzana Dvorakova',
      active: true,
    });
    await organisation.admin.updateMember(member.id, { active: false });
    await organisation.admin.updateMember(member.id, { displayName: 'Zuzana Dvořáková' });

    const expected = { id: member.id, displayName: 'Zuzana Dvořáková', active: false };
    expect(await organisation.admin.updateMember(member.id, {})).toEqual(expected);
    expect(await organisation.admin.listMembers()).toContainEqual(expected);
    expect((await downloadTrials(cursor)).members).toContainEqual(expected);
  });
}
