import { z } from 'zod';
import { entryValueSchema, type Trait } from '../contract/index.ts';
import { isOutOfRange, type Observation } from '../entries/index.ts';
import type { PlotSummary } from './plot-summary.ts';
import type { WalkingRoute } from './walking-route.ts';

/** A value, or the reason why there is none. */
const readingSchema = z.object({
  value: entryValueSchema.nullable(),
  missingReason: z.string().nullable(),
});
export type Reading = z.output<typeof readingSchema>;

/** One thing to record: a subsample of a trait, a photo or a sample, on one plot. */
const scoringStepSchema = z.object({
  plotId: z.string(),
  itemKey: z.string(),
  subsampleNumber: z.int(),
});
export type ScoringStep = z.output<typeof scoringStepSchema>;

const passedStepSchema = z.object({
  step: scoringStepSchema,
  /** Absent if the step was skipped. */
  entryId: z.string().optional(),
  /** Absent for a photo or a sample. */
  reading: readingSchema.optional(),
  /** What the entry held before, if the step corrected it. */
  replacedReading: readingSchema.optional(),
});
export type PassedStep = z.output<typeof passedStepSchema>;

/** Its size is bounded, so it can be stored with every save. */
export const scoringSessionSchema = z.object({
  /** Null at the end of the walking order, or while the position yields no target. */
  step: scoringStepSchema.nullable(),
  source: z.enum(['order', 'tapped', 'proposal']),
  /** Whether the recorder has yet to confirm being at the step's plot. */
  isTurnPending: z.boolean(),
  /** Whether the position may not change the target, because the visit has begun. */
  isTargetFrozen: z.boolean(),
  typedText: z.string(),
  /** The plot whose visit ended last. */
  lastPlotId: z.string().nullable(),
  positionPlotId: z.string().nullable(),
  /** The latest tap that changed the step, or would have but for the double-tap guard. */
  lastTap: z.object({ atMs: z.number(), isTypingGuarded: z.boolean() }).nullable(),
  /** What Undo reverses, oldest first. */
  history: z.array(passedStepSchema),
});
export type ScoringSession = z.output<typeof scoringSessionSchema>;

export const EMPTY_SESSION: ScoringSession = {
  step: null,
  source: 'order',
  isTurnPending: false,
  isTargetFrozen: false,
  typedText: '',
  lastPlotId: null,
  positionPlotId: null,
  lastTap: null,
  history: [],
};

export interface TraitItem {
  key: string;
  kind: 'measurement';
  trait: Trait;
  /** The plot's values from every round, oldest first. */
  getObservations(plotId: string): readonly Observation[];
  /** The plot's values in the trait's current round. */
  getSummary(plotId: string): PlotSummary;
}

export interface CaptureItem extends Pick<TraitItem, 'key' | 'getObservations'> {
  kind: 'photo' | 'sample';
}

export type VisitItem = TraitItem | CaptureItem;

export interface ScoringContext {
  route: WalkingRoute;
  /** What is recorded on each plot, in order. Never empty. */
  items: readonly VisitItem[];
  isFollowingPosition: boolean;
  isSkippingRecorded: boolean;
  isSingleKey: boolean;
  recorderId: string;
  /** The local calendar day. */
  today: string;
}

export function findVisitItem<Item extends VisitItem>(
  items: readonly Item[],
  step: ScoringStep | null,
): Item | undefined {
  return items.find((item) => item.key === step?.itemKey);
}

export function selectTraitItems(items: readonly VisitItem[]): TraitItem[] {
  return items.filter((item) => item.kind === 'measurement');
}

/** Whether every expected value of `trait` can be one digit. */
export function isSingleDigitScale({ type, expectedMin = 0, expectedMax }: Trait): boolean {
  return type === 'numeric' && expectedMin >= 0 && expectedMax !== undefined && expectedMax <= 9;
}

/** The latest out-of-range value, not corrected since, on the current plot or the one before. */
export function findFlaggedStep(
  { history, step, lastPlotId }: ScoringSession,
  items: readonly VisitItem[],
): PassedStep | undefined {
  const recentSaves = history.filter(
    (passed) =>
      passed.entryId && (passed.step.plotId === step?.plotId || passed.step.plotId === lastPlotId),
  );
  return [...new Map(recentSaves.map((passed) => [passed.entryId, passed])).values()]
    .filter((passed) => {
      const item = findVisitItem(items, passed.step);
      return (
        item?.kind === 'measurement' && isOutOfRange(item.trait, passed.reading?.value ?? undefined)
      );
    })
    .at(-1);
}
