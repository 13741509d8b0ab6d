import { calendarDateSchema, FIRST_ROUND, scoringSessionSchema, type Round } from '@plotside/core';
import { z } from 'zod';
import type { Preference } from '../preference.service';

const scoringOptionsSchema = z.object({
  isSingleKey: z.boolean(),
  isReadingBack: z.boolean(),
  /** Whether a hardware keyboard's input is a numeric trait's value instead of a stake's label. */
  isKeyboardValue: z.boolean(),
  /** Whether the panel shows the treatment and earlier rounds' values, which can bias a score. */
  isRevealing: z.boolean(),
});
export type ScoringOptions = z.output<typeof scoringOptionsSchema>;

const scoringPlanSchema = z.object({
  /** What to record on each plot, in order. See `visit-items.ts`. */
  itemKeys: z.array(z.string()),
  order: z.object({
    axis: z.enum(['row', 'range']),
    isSerpentine: z.boolean(),
    startPlotId: z.string().optional(),
    isFirstPassReversed: z.boolean().optional(),
    isPassOrderReversed: z.boolean().optional(),
  }),
  isFollowingPosition: z.boolean(),
  isSkippingRecorded: z.boolean(),
});
export type ScoringPlan = z.output<typeof scoringPlanSchema>;

const scoringRunSchema = z.object({
  plan: scoringPlanSchema,
  session: scoringSessionSchema,
  /** False once the recorder has closed the panel. */
  isOpen: z.boolean(),
  /** No entry of this run was written earlier. */
  startedAt: z.string(),
  /** The local calendar day of the latest change. */
  day: calendarDateSchema,
});
export type ScoringRun = z.output<typeof scoringRunSchema>;

const switchSchema = z.boolean();
const roundSchema = z.object({
  startDay: calendarDateSchema.nullable(),
  confirmedDay: calendarDateSchema.nullable(),
});

export function getOptionsPreference(recorderId: string): Preference<ScoringOptions> {
  return {
    key: ['scoring-options', recorderId],
    schema: scoringOptionsSchema,
    defaultValue: {
      isSingleKey: false,
      isReadingBack: false,
      isKeyboardValue: false,
      isRevealing: false,
    },
  };
}

export function getRunPreference(
  recorderId: string,
  trialId: string,
): Preference<ScoringRun | null> {
  return {
    key: ['scoring-run', recorderId, trialId],
    schema: scoringRunSchema,
    defaultValue: null,
  };
}

/** The recorders of one phone share a round, as they share the map's colours. */
export function getRoundPreference(trialId: string, traitId: string): Preference<Round> {
  return {
    key: ['round', trialId, traitId],
    schema: roundSchema,
    defaultValue: FIRST_ROUND,
  };
}

export function getHeatMapPreference(recorderId: string, trialId: string): Preference<boolean> {
  return { key: ['heat-map', recorderId, trialId], schema: switchSchema, defaultValue: false };
}
