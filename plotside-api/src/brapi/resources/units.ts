import type { Plot } from '@plotside/core';
import type { Resource } from '../brapi-response.ts';
import type { Unit } from '../unit-queries.ts';
import { PLOT_LEVEL } from './studies.ts';

/** The levels above a plot, from the top, with the layout columns that hold their codes. */
export const DESIGN_LEVELS = [
  { levelName: 'rep', columnPattern: /^rep(licate|lication)?$/i },
  { levelName: 'block', columnPattern: /^block$/i },
];

/** The plot's code at each of `DESIGN_LEVELS`, or an empty string where the layout has none. */
export function listLevelCodes(attributes: Plot['attributes']): string[] {
  const columns = Object.entries(attributes);
  return DESIGN_LEVELS.map(({ columnPattern }) =>
    String(columns.find(([name]) => columnPattern.test(name))?.[1] ?? ''),
  );
}

export function toObservationUnit({ study: { trial, programName }, plot }: Unit): Resource {
  const levelCodes = listLevelCodes(plot.attributes);
  const observationLevel = { ...PLOT_LEVEL, levelCode: plot.label };
  const parentLevels = DESIGN_LEVELS.map(({ levelName }, levelOrder) => ({
    levelName,
    levelOrder,
    levelCode: levelCodes[levelOrder],
  })).filter(({ levelCode }) => levelCode);
  return {
    observationUnitDbId: plot.id,
    observationUnitName: plot.label,
    studyDbId: trial.id,
    studyName: trial.name,
    trialDbId: trial.id,
    trialName: trial.name,
    programDbId: trial.orgId,
    programName,
    treatments: plot.treatment === null ? [] : [{ factor: 'treatment', modality: plot.treatment }],
    observationUnitPosition: {
      positionCoordinateX: String(plot.range),
      positionCoordinateXType: 'GRID_COL',
      positionCoordinateY: String(plot.row),
      positionCoordinateYType: 'GRID_ROW',
      geoCoordinates: { type: 'Feature', geometry: plot.polygon },
      observationLevel,
      observationLevelRelationships: [...parentLevels, observationLevel],
    },
    additionalInfo: { plotArchived: plot.archived, ...plot.attributes },
  };
}
