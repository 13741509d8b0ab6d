import { z } from 'zod';
import {
  applyFieldReaders,
  readBoolean,
  readKeyword,
  readNumber,
  readText,
  readTextList,
} from './field-readers.ts';
import {
  MAX_CATEGORY_COUNT,
  MAX_NAME_LENGTH,
  MAX_SUBSAMPLE_COUNT,
  MAX_TRAIT_COUNT,
} from './limits.ts';
import {
  createOptionalSchema,
  createStringSchema,
  hasUniqueItems,
  idSchema,
  nameSchema,
  textSchema,
  timestampSchema,
} from './primitives.ts';

/** `[west, south, east, north]` in WGS84 degrees. */
export const bboxSchema = z.tuple([z.number(), z.number(), z.number(), z.number()]);
export type Bbox = z.output<typeof bboxSchema>;

/** `[longitude, latitude]` in WGS84 degrees. */
export const lonLatSchema = z.tuple([z.number(), z.number()]);
export type LonLat = z.output<typeof lonLatSchema>;

/** A GeoJSON Polygon with closed rings; the first ring is the exterior. */
export const polygonSchema = z.object({
  type: z.literal('Polygon'),
  coordinates: z.array(z.array(lonLatSchema)),
});
export type Polygon = z.output<typeof polygonSchema>;

export const basemapSchema = z.object({
  /** Changes whenever the imagery is replaced. */
  version: z.string(),
  minZoom: z.int(),
  maxZoom: z.int(),
  bounds: bboxSchema,
  /** Total size of the tiles within the trial's offline area. */
  offlineBytes: z.int(),
});
export type Basemap = z.output<typeof basemapSchema>;

export const trialSchema = z.object({
  id: idSchema,
  orgId: idSchema,
  name: nameSchema,
  season: nameSchema,
  crop: createOptionalSchema(nameSchema),
  protocolId: z.string(),
  bbox: bboxSchema,
  /** Number of plots that are not archived. */
  plotCount: z.int(),
  /** Changes whenever a plot is added, archived or moved, and only then. */
  layoutVersion: z.string(),
  basemap: createOptionalSchema(basemapSchema),
  archived: z.boolean(),
  updatedAt: timestampSchema,
});
export type Trial = z.output<typeof trialSchema>;

export const plotSchema = z.object({
  id: z.string(),
  trialId: z.string(),
  label: z.string(),
  row: z.int(),
  range: z.int(),
  treatment: createOptionalSchema(z.string()),
  polygon: polygonSchema,
  minWidthM: z.number(),
  /** The layout's other columns, such as block and replicate. */
  attributes: z.record(z.string(), z.union([z.string(), z.number(), z.boolean()])),
  archived: z.boolean(),
});
export type Plot = z.output<typeof plotSchema>;

export const traitTypeSchema = z.enum(['numeric', 'categorical', 'date', 'text']);
export type TraitType = z.output<typeof traitTypeSchema>;

const boundSchema = createOptionalSchema(z.number('Expected a number without digit grouping'));

const traitFields = {
  id: idSchema,
  name: nameSchema,
  type: traitTypeSchema,
  description: createOptionalSchema(textSchema),
  unit: createOptionalSchema(createStringSchema(MAX_NAME_LENGTH).trim()),
  expectedMin: boundSchema,
  expectedMax: boundSchema,
  categories: createOptionalSchema(
    z.array(nameSchema).max(MAX_CATEGORY_COUNT).refine(hasUniqueItems, 'Duplicate category'),
  ),
  subsampleCount: z
    .int()
    .min(1)
    .max(MAX_SUBSAMPLE_COUNT)
    .nullish()
    .transform((count) => count ?? 1),
};

/** A trait belongs to the trial that has the same `protocolId`. */
export const traitSchema = z.object({
  ...traitFields,
  protocolId: z.string(),
  order: z.int32(),
  archived: z.boolean(),
});
export type Trait = z.output<typeof traitSchema>;

/** A trait as published. An absent `order` is the trait's index in the list, from 1. */
const traitDefinitionSchema = applyFieldReaders(
  z
    .object({ ...traitFields, order: createOptionalSchema(z.int32()) })
    .refine((trait) => trait.type !== 'categorical' || Boolean(trait.categories?.length), {
      path: ['categories'],
      message: 'A categorical trait needs at least one category',
    })
    .refine((trait) => (trait.expectedMin ?? -Infinity) <= (trait.expectedMax ?? Infinity), {
      path: ['expectedMin'],
      message: 'Too big: expected a number no greater than expectedMax',
    }),
  {
    id: readText,
    name: readText,
    type: readKeyword,
    unit: readText,
    expectedMin: readNumber,
    expectedMax: readNumber,
    categories: readTextList,
    subsampleCount: readNumber,
    order: readNumber,
  },
);

/** Maps the four layout properties to a file's own column names. */
export const propertyNamesSchema = z.strictObject({
  label: createOptionalSchema(nameSchema),
  row: createOptionalSchema(nameSchema),
  range: createOptionalSchema(nameSchema),
  treatment: createOptionalSchema(nameSchema),
});
export type PropertyNames = z.output<typeof propertyNamesSchema>;

/** Body of `PUT /admin/trials/{id}`. `@plotside/core/layout` validates `layout`. */
export const publishTrialRequestSchema = applyFieldReaders(
  z.object({
    name: nameSchema,
    season: nameSchema,
    crop: createOptionalSchema(nameSchema),
    archived: z.boolean().default(false),
    traits: z
      .array(traitDefinitionSchema)
      .max(MAX_TRAIT_COUNT)
      .superRefine((traits, context) => {
        traits.forEach((trait, index) => {
          if (traits.findIndex((other) => other.id === trait.id) === index) return;
          context.addIssue({ code: 'custom', path: [index, 'id'], message: 'Duplicate trait id' });
        });
      }),
    layout: z.looseObject({}).describe('A GeoJSON FeatureCollection of plot polygons'),
    propertyNames: createOptionalSchema(propertyNamesSchema),
    allowGeometryChange: z.boolean().default(false),
  }),
  {
    name: readText,
    season: readText,
    crop: readText,
    archived: readBoolean,
    allowGeometryChange: readBoolean,
  },
);
export type PublishTrialRequest = z.output<typeof publishTrialRequestSchema>;
export type PublishTrialInput = z.input<typeof publishTrialRequestSchema>;

export const publishTrialResponseSchema = z.object({
  id: idSchema,
  plotCount: z.int(),
  warnings: z.array(z.string()),
});
export type PublishTrialResponse = z.output<typeof publishTrialResponseSchema>;
