import {
  calendarDateSchema,
  nameSchema,
  parseDecimal,
  replaceUnstorableCharacters,
  sampleSchema,
  textSchema,
  type EntryValue,
  type Trait,
  type TraitType,
} from '@plotside/core';
import { z } from 'zod';
import { captureStrings } from '../../constants/strings/capture';
import type { EntryEdit } from '../entries/revision-builder';

/** Turns a form's inputs into the fields of an entry. */
export type EntryFormSchema<Values> = z.ZodType<EntryEdit, Values>;

/** Applies the contract's `schema` to typed text, with messages in the recorder's words. */
function createInputSchema(
  schema: z.ZodType<string>,
  requiredMessage?: string,
): z.ZodType<string, string> {
  return z.string().transform((input, context) => {
    const text = replaceUnstorableCharacters(input).trim();
    const issue = schema.safeParse(text).error?.issues[0];
    if (issue?.code === 'too_big')
      context.addIssue(captureStrings.formatTooLong(Number(issue.maximum)));
    else if (requiredMessage && (issue || !text)) context.addIssue(requiredMessage);
    return text;
  });
}

const optionalTextSchema = createInputSchema(textSchema).transform((text) => text || undefined);

export const noteFormSchema = z.object({
  text: createInputSchema(textSchema, captureStrings.noteRequired),
});

export const photoFormSchema = z.object({ text: optionalTextSchema });

export const sampleFormSchema = sampleSchema
  .extend({
    sampleCode: createInputSchema(sampleSchema.shape.sampleCode, captureStrings.sampleCodeRequired),
    sampleType: createInputSchema(sampleSchema.shape.sampleType, captureStrings.sampleTypeRequired),
    labRequest: optionalTextSchema,
  })
  .transform((sample) => ({ sample }));

export const missingReasonFormSchema = z.object({
  reason: createInputSchema(nameSchema, captureStrings.reasonRequired),
});

const { valuePrompts } = captureStrings;

const VALUE_SCHEMAS: Record<TraitType, z.ZodType<EntryValue, string>> = {
  numeric: createInputSchema(nameSchema, valuePrompts.numeric).transform((text, context) => {
    const value = parseDecimal(text);
    if (value === null) context.addIssue(captureStrings.formatInvalidNumber(text));
    return value ?? z.NEVER;
  }),
  categorical: createInputSchema(nameSchema, valuePrompts.categorical),
  date: createInputSchema(calendarDateSchema, valuePrompts.date),
  text: createInputSchema(textSchema, valuePrompts.text),
};

const measurementInputsSchema = z.object({
  traitId: z.string(),
  subsampleNumber: z.number(),
  value: z.string(),
  missingReason: z.string(),
});
export type MeasurementValues = z.input<typeof measurementInputsSchema>;

export function createMeasurementFormSchema(
  getTrait: (traitId: string) => Trait,
): EntryFormSchema<MeasurementValues> {
  return measurementInputsSchema.transform((values, context): EntryEdit => {
    const trait = getTrait(values.traitId);
    const { subsampleNumber } = values;
    const hasSubsamples = Math.max(trait.subsampleCount, subsampleNumber) > 1;
    const subject = {
      traitId: trait.id,
      subsampleNumber: hasSubsamples ? subsampleNumber : undefined,
    };
    if (values.missingReason) return { ...subject, missingReason: values.missingReason };
    const { data: value, error } = VALUE_SCHEMAS[trait.type].safeParse(values.value);
    if (error)
      context.addIssue({ code: 'custom', path: ['value'], message: error.issues[0]!.message });
    return { ...subject, value };
  });
}
