import { Injectable } from '@nestjs/common';
import type { Revision, TraitType } from '@plotside/core';
import { and, sql, type SQL } from 'drizzle-orm';
import { Database } from '../database/database.ts';
import { retryOnWriteConflict } from '../database/database-errors.ts';
import { revisions, trials } from '../database/schema/index.ts';
import { matchTrial, type TrialKey } from '../trials/trial-queries.ts';
import { planAppend, type AppendPlan, type StoredRevision, type Upload } from './append-plan.ts';
import { QueryCoalescer } from '../database/query-coalescer.ts';

type Rejections = AppendPlan['rejections'];

/** Keeps the merged bodies of one write below PostgreSQL's 256 MB limit on a jsonb value. */
const MAX_REQUESTS_PER_WRITE = 16;

const { placeholder } = sql;
const TRIAL_KEY = { orgId: placeholder('orgId'), trialId: placeholder('trialId') };

/** `is not distinct from` is not indexable, which leaves the planner only the entry id's index. */
function matchEntries(placeholderName: string): SQL {
  return sql`entry_id = any(${placeholder(placeholderName)}::uuid[])
    and revisions.org_id is not distinct from ${TRIAL_KEY.orgId}`;
}

/**
 * Appends revisions with two prepared statements and no explicit transaction: one reads what they
 * refer to, the other writes them. If another process appends to the same entry in between, the
 * write violates the unique index on `revisions.ordinal`, and both statements run again.
 */
@Injectable()
export class RevisionStore {
  private readonly referencesQuery;
  private readonly appendStatement;
  private readonly coalescer = new QueryCoalescer<Upload[], Rejections>(MAX_REQUESTS_PER_WRITE);

  constructor({ preparedOrm: orm }: Database) {
    // One scalar subquery per id keeps each lookup on its index, whatever the statistics say.
    this.referencesQuery = orm
      .select({
        plotIds: sql<string[]>`to_json(array(
          select (select id from plots
            where org_id = trials.org_id and trial_id = trials.id and id = plot_id)
          from unnest(${placeholder('plotIds')}::text[]) as plot_id))`,
        traitTypes: sql<[string, TraitType][]>`to_json(array(
          select json_build_array(id, type) from traits
          where org_id = trials.org_id and trial_id = trials.id
            and id = any(${placeholder('traitIds')}::text[])))`,
        memberIds: sql<string[]>`to_json(array(
          select id from members
          where org_id = trials.org_id and id = any(${placeholder('memberIds')}::text[])))`,
        mediaIds: sql<string[]>`to_json(array(
          select id from media
          where org_id = trials.org_id and id = any(${placeholder('mediaIds')}::uuid[])))`,
        storedRevisions: sql<StoredRevision[]>`to_json(array(
          select json_build_object('content', content, 'sequence', sequence,
            'firstSequence', first_sequence, 'isCurrent', is_current)
          from revisions
          where ${matchEntries('entryIds')}))`,
      })
      .from(trials)
      .where(matchTrial(TRIAL_KEY))
      .prepare('select_revision_references');

    // The trial's row stays locked until commit, so sequence order is commit order.
    const counter = orm.$with('counter').as(
      orm
        .update(trials)
        .set({ entrySequence: sql`${trials.entrySequence} + ${placeholder('rowCount')}` })
        .where(matchTrial(TRIAL_KEY))
        .returning({ base: sql`${trials.entrySequence} - ${placeholder('rowCount')}`.as('base') }),
    );
    const superseded = orm.$with('superseded').as(
      orm
        .update(revisions)
        .set({ isCurrent: false })
        .where(and(matchEntries('supersededEntryIds'), revisions.isCurrent)),
    );
    this.appendStatement = orm
      .with(counter, superseded)
      .insert(revisions)
      .select(
        sql`select ${TRIAL_KEY.orgId}::uuid, ${TRIAL_KEY.trialId}::text, base - sequence,
          case when "firstSequence" < 0 then base - "firstSequence" else "firstSequence" end,
          id, ordinal, "isCurrent", "deviceId", now(), content, pg_column_size(content),
          kind, "traitId", "plotIds", "recordedAt", deleted
        from counter,
          jsonb_to_recordset(${placeholder('rows')}::jsonb) as planned(
            content jsonb, sequence bigint, "firstSequence" bigint, ordinal integer,
            "isCurrent" boolean, "deviceId" text),
          jsonb_to_record(content) as fields(
            id uuid, kind text, "traitId" text, "plotIds" text[], "recordedAt" timestamptz,
            deleted boolean)`,
      )
      .prepare('append_revisions');
  }

  /** Stores the valid `uploads` of one trial durably, and returns the errors of the others. */
  appendRevisions(key: TrialKey, uploads: Upload[]): Promise<Rejections> {
    return this.coalescer.enqueueItem(`${key.orgId}/${key.trialId}`, uploads, (requests) =>
      this.writeUploads(key, requests.flat()),
    );
  }

  private writeUploads(key: TrialKey, uploads: Upload[]): Promise<Rejections> {
    return retryOnWriteConflict(async () => {
      const { rows, supersededEntryIds, rejections } = await this.createPlan(key, uploads);
      if (rows.length > 0) {
        await this.appendStatement.execute({
          ...key,
          rowCount: rows.length,
          rows: JSON.stringify(rows),
          supersededEntryIds,
        });
      }
      return rejections;
    });
  }

  private async createPlan(key: TrialKey, uploads: Upload[]): Promise<AppendPlan> {
    const collectIds = (getIds: (revision: Revision) => string | string[]): string[] => [
      ...new Set(uploads.flatMap(({ revision }) => getIds(revision))),
    ];
    const [found] = await this.referencesQuery.execute({
      ...key,
      plotIds: collectIds((revision) => revision.plotIds),
      traitIds: collectIds((revision) => revision.traitId ?? []),
      memberIds: collectIds((revision) => revision.recorderId),
      mediaIds: collectIds((revision) => revision.mediaIds),
      entryIds: collectIds((revision) => revision.id),
    });
    const references = {
      trial: found && { plotIds: new Set(found.plotIds), traitTypes: new Map(found.traitTypes) },
      memberIds: new Set(found?.memberIds),
      mediaIds: new Set(found?.mediaIds),
    };
    return planAppend(uploads, references, found?.storedRevisions ?? []);
  }
}
