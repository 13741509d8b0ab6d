import { createStringSchema, MAX_NAME_LENGTH, timestampSchema } from '@plotside/core';
import { z } from 'zod';

export const DEFAULT_PAGE_SIZE = 1_000;
const MAX_PAGE_SIZE = 10_000;

/** A BrAPI id can be a season's name or several Plotside ids, so it exceeds `idSchema`. */
export const dbIdSchema = createStringSchema(MAX_NAME_LENGTH);
const integerSchema = z.coerce.number().pipe(z.int32());

const PARAMETER_SCHEMAS = {
  page: integerSchema.pipe(z.number().min(0)),
  pageSize: integerSchema.pipe(z.number().min(1).max(MAX_PAGE_SIZE)),
  active: z.stringbool(),
  commonCropName: dbIdSchema,
  contentType: dbIdSchema,
  dataType: dbIdSchema,
  imageDbId: dbIdSchema,
  includeObservations: z.stringbool(),
  observationDbId: dbIdSchema,
  observationLevel: dbIdSchema,
  observationTimeStampRangeEnd: timestampSchema,
  observationTimeStampRangeStart: timestampSchema,
  observationUnitDbId: dbIdSchema,
  observationUnitLevelName: dbIdSchema,
  observationUnitName: dbIdSchema,
  observationVariableDbId: dbIdSchema,
  observationVariableName: dbIdSchema,
  programDbId: dbIdSchema,
  programName: dbIdSchema,
  sampleDbId: dbIdSchema,
  sampleName: dbIdSchema,
  seasonDbId: dbIdSchema,
  seasonName: dbIdSchema,
  studyDbId: dbIdSchema,
  studyName: dbIdSchema,
  traitDbId: dbIdSchema,
  traitName: dbIdSchema,
  trialDbId: dbIdSchema,
  trialName: dbIdSchema,
  year: integerSchema,
};

type ParameterName = keyof typeof PARAMETER_SCHEMAS;
export type BrapiQuery = { [Name in ParameterName]?: z.output<(typeof PARAMETER_SCHEMAS)[Name]> };

export const STUDY_FILTERS = [
  'commonCropName',
  'programDbId',
  'seasonDbId',
  'trialDbId',
  'studyDbId',
] as const;

function omitEmptyValues(query: object): object {
  return Object.fromEntries(Object.entries(query).filter(([, value]) => value !== ''));
}

/**
 * Refuses every parameter but `names`. A warning in `metadata.status` would not be enough: clients
 * do not display it, and would present unfiltered records as filtered.
 */
export function createQuerySchema(...names: ParameterName[]): z.ZodType {
  const message = `Unsupported parameter; this call takes ${names.join(', ') || 'none'}`;
  const shape = Object.fromEntries(names.map((name) => [name, PARAMETER_SCHEMAS[name].optional()]));
  return z.preprocess(
    omitEmptyValues,
    z.object(shape).catchall(z.unknown().refine(() => false, message)),
  );
}

/** Whether `filter` is absent or equals `value`. */
export function matchesFilter<Value>(filter: Value | undefined, value: Value | null): boolean {
  return filter === undefined || filter === value;
}
