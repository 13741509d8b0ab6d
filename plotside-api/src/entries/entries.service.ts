import { Injectable } from '@nestjs/common';
import {
  compareRevisions,
  createNotFoundError,
  type EntryPage,
  type EntrySyncPage,
  type Revision,
  type SampleStatus,
} from '@plotside/core';
import { and, between, eq, inArray, sql, type SQL } from 'drizzle-orm';
import { Database } from '../database/database.ts';
import { getSingleRow } from '../database/query-helpers.ts';
import { revisions, sampleStatuses, trials } from '../database/schema/index.ts';
import { getTrialRow, matchTrial, matchTrialRows, type TrialKey } from '../trials/trial-queries.ts';

const MAX_PAGE_ROW_COUNT = 1_000;
/** A page ends with the revision that takes it to this size. */
const PAGE_BYTES = 2 * 1024 * 1024;

/** Selects current, undeleted revisions. With a trial, it is indexed in `firstSequence` order. */
export const IS_CURRENT_AND_UNDELETED = sql`${revisions.isCurrent} and not ${revisions.deleted}`;

interface RevisionPage {
  entries: Revision[];
  /** The last sequence number that the page covers. */
  endSequence: number;
  hasMore: boolean;
}

@Injectable()
export class EntriesService {
  constructor(private readonly database: Database) {}

  /** Every device's revisions and the office's sample statuses, in commit order. */
  async listChanges(key: TrialKey, afterSequence: number): Promise<EntrySyncPage> {
    const { endSequence, ...page } = await this.readPage(key, afterSequence);
    const statuses =
      endSequence > afterSequence
        ? await this.listSampleStatuses(
            key,
            between(sampleStatuses.sequence, afterSequence + 1, endSequence),
          )
        : [];
    return { ...page, sampleStatuses: statuses, cursor: String(endSequence) };
  }

  /** Current, undeleted revisions in commit order, with the office's sample status. */
  async listCurrentEntries(key: TrialKey, afterSequence: number): Promise<EntryPage> {
    const { entries, endSequence, hasMore } = await this.readPage(
      key,
      afterSequence,
      IS_CURRENT_AND_UNDELETED,
    );
    if (entries.length === 0 && hasMore) return this.listCurrentEntries(key, endSequence);
    const samples = new Map(entries.flatMap(({ id, sample }) => (sample ? [[id, sample]] : [])));
    const statuses = await this.listSampleStatuses(
      key,
      inArray(sampleStatuses.entryId, [...samples.keys()]),
    );
    for (const { entryId, status } of statuses) {
      const sample = samples.get(entryId);
      if (sample) sample.status = status;
    }
    return { entries, cursor: String(endSequence), hasMore };
  }

  /** All revisions of an entry. The last is current. */
  async listRevisions(orgId: string, entryId: string): Promise<Revision[]> {
    const rows = await this.database.orm
      .select({ content: revisions.content })
      .from(revisions)
      .where(and(eq(revisions.orgId, orgId), eq(revisions.entryId, entryId)));
    if (rows.length === 0) throw createNotFoundError('id', 'entry', entryId);
    return rows.map((row) => row.content).sort(compareRevisions);
  }

  async setSampleStatus(orgId: string, entryId: string, status: SampleStatus): Promise<void> {
    const [entry] = await this.listRevisions(orgId, entryId);
    if (entry?.kind !== 'sample') throw createNotFoundError('entryId', 'sample', entryId);
    const key = { orgId, trialId: entry.trialId };
    await this.database.runTransaction(async (transaction) => {
      const rows = await transaction
        .update(trials)
        .set({ entrySequence: sql`${trials.entrySequence} + 1` })
        .where(matchTrial(key))
        .returning({ sequence: trials.entrySequence });
      const changes = { status, sequence: getSingleRow(rows).sequence };
      await transaction
        .insert(sampleStatuses)
        .values({ ...key, entryId, ...changes })
        .onConflictDoUpdate({
          target: [sampleStatuses.entryId, sampleStatuses.orgId],
          set: changes,
        });
    });
  }

  private listSampleStatuses(
    key: TrialKey,
    condition: SQL,
  ): Promise<EntrySyncPage['sampleStatuses']> {
    return this.database.orm
      .select({ entryId: sampleStatuses.entryId, status: sampleStatuses.status })
      .from(sampleStatuses)
      .where(and(matchTrialRows(sampleStatuses, key), condition))
      .orderBy(sampleStatuses.sequence);
  }

  /** Reads a bounded range of sequence numbers, so that a page costs the same in any trial. */
  private async readPage(
    key: TrialKey,
    afterSequence: number,
    isListed: SQL = sql`true`,
  ): Promise<RevisionPage> {
    // Every change up to a committed value of the counter is itself committed.
    const { entrySequence } = await getTrialRow(this.database.orm, key);
    if (afterSequence >= entrySequence)
      return { entries: [], endSequence: afterSequence, hasMore: false };
    const maxSequence = Math.min(entrySequence, afterSequence + MAX_PAGE_ROW_COUNT);
    const { sequence, contentBytes, content } = revisions;
    const precedingBytes = sql`sum(${contentBytes}) over (order by ${sequence}) - ${contentBytes}`;
    const isWithinPage = sql<boolean>`${precedingBytes} < ${PAGE_BYTES}`;
    const rows = await this.database.orm
      .select({
        sequence,
        isWithinPage,
        content: sql<Revision | null>`case when ${isWithinPage} and ${isListed} then ${content} end`,
      })
      .from(revisions)
      .where(and(matchTrialRows(revisions, key), between(sequence, afterSequence + 1, maxSequence)))
      .orderBy(sequence);
    const firstExcessRow = rows.find((row) => !row.isWithinPage);
    const endSequence = firstExcessRow ? firstExcessRow.sequence - 1 : maxSequence;
    return {
      entries: rows.flatMap((row) => row.content ?? []),
      endSequence,
      hasMore: endSequence < entrySequence,
    };
  }
}
