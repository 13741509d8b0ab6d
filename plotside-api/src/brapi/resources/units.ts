import type { Plot } from '@plotside/core';
import type { Resource } from '../brapi-response.ts';
import type { Unit } from '../unit-queries.ts';
import { PLOT_LEVEL } from './studies.ts';

/** The levels above a plot, from the top, with the layout columns that hold their codes. */
export const DESIGN_LEVELS = [
  { levelName: 'rep', columnPattern: /^rep(licate|lication)?$/i },
  { levelName: 'block', columnPattern: /^block$/i },
];

/** Returns an empty string if the layout has no such column. */
export function getLevelCode(attributes: Plot['attributes'], columnPattern: RegExp): string {
  const columnName = Object.keys(attributes).find((name) => columnPattern.test(name));
  return columnName ? String(attributes[columnName]) : '';
}

export function toObservationUnit({ study: { trial, programName }, plot }: Unit): Resource {
  const observationLevel = { ...PLOT_LEVEL, levelCode: plot.label };
  const parentLevels = DESIGN_LEVELS.map(({ levelName, columnPattern }, levelOrder) => ({
    levelName,
    levelOrder,
    levelCode: getLevelCode(plot.attributes, columnPattern),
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
