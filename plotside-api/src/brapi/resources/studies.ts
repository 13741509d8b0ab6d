import type { TraitType } from '@plotside/core';
import type { TrialRow } from '../../trials/trial-queries.ts';
import type { Resource } from '../brapi-response.ts';
import type { Study, TraitRow } from '../study-queries.ts';
import { getVariableDbId } from './identifiers.ts';

export const PLOT_LEVEL = { levelName: 'plot', levelOrder: 2 };

const DATA_TYPES: Record<TraitType, string> = {
  numeric: 'Numerical',
  categorical: 'Nominal',
  date: 'Date',
  text: 'Text',
};

/** The first four-digit number in a season's name, such as 2026 in `Winter 2026/27`. */
export function findSeasonYear(season: string): number | null {
  const match = /(?<!\d)\d{4}(?!\d)/.exec(season);
  return match && Number(match[0]);
}

export function toSeason(season: string): Resource {
  return { seasonDbId: season, seasonName: season, year: findSeasonYear(season) };
}

/** Clients navigate from a program through a trial to a study, so each study has a trial. */
export function toBrapiTrial({ trial, programName }: Study): Resource {
  return {
    trialDbId: trial.id,
    trialName: trial.name,
    programDbId: trial.orgId,
    programName,
    commonCropName: trial.crop,
    active: !trial.archived,
  };
}

export function toStudy({ trial, traits }: Study): Resource {
  return {
    studyDbId: trial.id,
    studyName: trial.name,
    trialDbId: trial.id,
    trialName: trial.name,
    commonCropName: trial.crop,
    active: !trial.archived,
    seasons: [trial.season],
    observationLevels: [PLOT_LEVEL],
    observationVariableDbIds: [...traits.keys()].map((id) => getVariableDbId(trial, id)),
    lastUpdate: { version: `${trial.sequence}.${trial.entrySequence}` },
    additionalInfo: { plotCount: trial.plotCount, publishedAt: trial.updatedAt.toISOString() },
  };
}

export function toVariable(trial: TrialRow, trait: TraitRow): Resource {
  const dbId = getVariableDbId(trial, trait.id);
  const dataType = DATA_TYPES[trait.type];
  return {
    observationVariableDbId: dbId,
    observationVariableName: trait.variableName,
    commonCropName: trial.crop,
    status: trait.archived ? 'archived' : 'active',
    trait: { traitDbId: trait.id, traitName: trait.name, traitDescription: trait.description },
    method: { methodDbId: dbId, methodName: trait.name, description: trait.description },
    scale: {
      scaleDbId: dbId,
      scaleName: trait.unit || dataType,
      dataType,
      units: trait.unit,
      validValues: {
        minimumValue: trait.expectedMin?.toString(),
        maximumValue: trait.expectedMax?.toString(),
        categories: trait.categories?.map((category) => ({ label: category, value: category })),
      },
    },
    additionalInfo: { studyDbId: trial.id, subsampleCount: trait.subsampleCount },
  };
}
