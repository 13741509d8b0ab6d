import { groupItems } from '@plotside/core';
import { and, eq, sql, type SQL } from 'drizzle-orm';
import type { PgColumn } from 'drizzle-orm/pg-core';
import type { QueryExecutor } from '../database/database.ts';
import { getSingleRow } from '../database/query-helpers.ts';
import { organisations, traits, trials } from '../database/schema/index.ts';
import type { TrialKey, TrialRow } from '../trials/trial-queries.ts';
import { matchesFilter, type BrapiQuery } from './brapi-query.ts';
import { getVariableDbId, splitDbId } from './resources/identifiers.ts';
import { findSeasonYear, PLOT_LEVEL } from './resources/studies.ts';

export type TraitRow = typeof traits.$inferSelect & {
  /** The trait's name, with its id if another trait of the study has that name. */
  variableName: string;
};

export interface Study {
  trial: TrialRow;
  programName: string;
  /** By trait id, in the protocol's order. */
  traits: Map<string, TraitRow>;
}

/** The studies that a request selects, and the snapshot from which to read their records. */
export interface StudyScope {
  snapshot: QueryExecutor;
  orgId: string;
  programName: string;
  /** By trial id, in order of first publication. */
  studies: Map<string, Study>;
}

function matchesStudyFilters(trial: TrialRow, query: BrapiQuery): boolean {
  return (
    matchesFilter(query.studyDbId, trial.id) &&
    matchesFilter(query.trialDbId, trial.id) &&
    matchesFilter(query.studyName, trial.name) &&
    matchesFilter(query.trialName, trial.name) &&
    matchesFilter(query.programDbId, trial.orgId) &&
    matchesFilter(query.commonCropName, trial.crop) &&
    matchesFilter(query.seasonDbId, trial.season) &&
    matchesFilter(query.seasonName, trial.season) &&
    matchesFilter(query.year, findSeasonYear(trial.season)) &&
    matchesFilter(query.active, !trial.archived) &&
    matchesFilter(query.observationLevel?.toLowerCase(), PLOT_LEVEL.levelName) &&
    matchesFilter(query.observationUnitLevelName?.toLowerCase(), PLOT_LEVEL.levelName)
  );
}

/** Unlike `inArray`, it binds one parameter, so `values` can have any length. */
export function matchAnyValue(operand: PgColumn | SQL, values: string[]): SQL {
  // Equality lets PostgreSQL read an index in the order of its next column.
  if (values.length === 1) return sql`${operand} = ${values[0]}`;
  return sql`${operand} = any(${sql.param(values)})`;
}

export function matchScopeRows(
  table: Record<keyof TrialKey, PgColumn>,
  { orgId, studies }: StudyScope,
): SQL | undefined {
  return and(eq(table.orgId, orgId), matchAnyValue(table.trialId, [...studies.keys()]));
}

export async function readStudyScope(
  snapshot: QueryExecutor,
  orgId: string,
  query: BrapiQuery,
): Promise<StudyScope> {
  const { name: programName } = getSingleRow(
    await snapshot.select().from(organisations).where(eq(organisations.id, orgId)),
  );
  const trialRows = await snapshot
    .select()
    .from(trials)
    .where(eq(trials.orgId, orgId))
    .orderBy(trials.createdAt, trials.id);
  const studies = new Map<string, Study>(
    trialRows
      .filter((trial) => matchesStudyFilters(trial, query))
      .map((trial) => [trial.id, { trial, programName, traits: new Map() }]),
  );
  const scope = { snapshot, orgId, programName, studies };
  const traitRows = await snapshot
    .select()
    .from(traits)
    .where(matchScopeRows(traits, scope))
    .orderBy(traits.order, traits.id);
  // A changed unit needs a new trait id and usually keeps the name, by which analysts select values.
  const traitsByName = groupItems(traitRows, ({ protocolId, name }) => protocolId + name);
  for (const trait of traitRows) {
    const isNameShared = traitsByName.get(trait.protocolId + trait.name)!.length > 1;
    const variableName = isNameShared ? `${trait.name} (${trait.id})` : trait.name;
    studies.get(trait.trialId)?.traits.set(trait.id, { ...trait, variableName });
  }
  if (query.observationVariableDbId !== undefined) {
    const [protocolId, traitId = ''] = splitDbId(query.observationVariableDbId, 2);
    for (const [id, study] of studies) {
      if (study.trial.protocolId !== protocolId || !study.traits.has(traitId)) studies.delete(id);
    }
  }
  return scope;
}

export interface Variable {
  trial: TrialRow;
  trait: TraitRow;
}

export function listVariables({ studies }: StudyScope, query: BrapiQuery): Variable[] {
  return [...studies.values()]
    .flatMap(({ trial, traits }) => [...traits.values()].map((trait) => ({ trial, trait })))
    .filter(
      ({ trial, trait }) =>
        matchesFilter(query.observationVariableDbId, getVariableDbId(trial, trait.id)) &&
        matchesFilter(query.observationVariableName, trait.variableName) &&
        matchesFilter(query.traitDbId, trait.id) &&
        matchesFilter(query.traitName, trait.name),
    );
}
