import { calendarDateSchema, type EntryValue, type Trait } from '../contract/index.ts';
import { applyKeypadKey, parseDecimal, type KeypadKey } from '../entries/index.ts';
import { findRevisableObservations, hasRevisableObservations } from './own-observations.ts';
import {
  advanceFromStep,
  findPreviousStep,
  followPosition,
  getFirstStep,
  moveToPlot,
  moveToStep,
  unfreezeTarget,
} from './session-navigation.ts';
import {
  findVisitItem,
  isSingleDigitScale,
  type PassedStep,
  type Reading,
  type ScoringContext,
  type ScoringSession,
  type ScoringStep,
  type TraitItem,
} from './session-state.ts';

export const DOUBLE_TAP_MS = 250;
const MAX_HISTORY_LENGTH = 20;

/** A press in the panel. */
export type ScoringInput =
  | { type: 'key'; key: KeypadKey }
  | { type: 'value'; value: EntryValue }
  | { type: 'missing'; missingReason: string }
  /** `text` replaces the typed text: a scanner or a text field delivers its value whole. */
  | { type: 'submit'; text?: string }
  | { type: 'skip' | 'previous' | 'undo' | 'confirm-turn' }
  /** Any other button that the keys replace. It only arms the double-tap guard. */
  | { type: 'reveal-keys' };

export type ScoringEvent =
  | (ScoringInput & { tapAtMs: number })
  | { type: 'text'; text: string }
  /** `freeze` holds the target while a sheet or Entry capture is open. `stop` asks to leave. */
  | { type: 'freeze' | 'unfreeze' | 'stop' }
  /** A round has begun, so the steps of the visit that the last round had filled are open again. */
  | { type: 'restart-visit' }
  | { type: 'select-plot'; plotId: string }
  | { type: 'position'; plotId: string | null }
  | { type: 'captured'; kind: 'photo' | 'sample'; plotId: string; entryId: string };

export type ScoringWrite =
  | { kind: 'create'; entryId: string; step: ScoringStep; trait: Trait; reading: Reading }
  | { kind: 'revise'; entryId: string; step: ScoringStep; trait: Trait; reading: Reading }
  | { kind: 'delete'; entryId: string; step: ScoringStep };

/** Why an event had no effect. A `held` one is applied once the turn is confirmed. */
export type ScoringRefusal =
  'half-typed' | 'turn-pending' | 'held' | 'no-target' | 'other-trait' | 'not-a-number';

export interface ScoringTransition {
  /** If there is a `write`, this holds only once that has committed. */
  session: ScoringSession;
  write?: ScoringWrite;
  refusal?: ScoringRefusal;
}

interface TransitionContext extends ScoringContext {
  createEntryId(): string;
}

/**
 * Whether the order leads from a correction or a detour onto a plot that the recorder has scored
 * today. They may be standing further on, and their next value would replace this plot's.
 */
function isOverwriteLikely(
  { step, history }: ScoringSession,
  context: ScoringContext,
  savedPlotId: string,
): boolean {
  if (context.isFollowingPosition || context.isSkippingRecorded) return false;
  if (!step || step.plotId === savedPlotId) return false;
  const earlierSave = history
    .filter((passed) => passed.entryId && passed.step.plotId !== savedPlotId)
    .at(-1);
  const isSequential =
    !!earlierSave && context.route.getNeighbour(earlierSave.step.plotId, 1)?.id === savedPlotId;
  return !isSequential && hasRevisableObservations(context, step.plotId);
}

function passStep(
  session: ScoringSession,
  context: ScoringContext,
  passed: PassedStep,
): ScoringSession {
  const history = [...session.history, passed].slice(-MAX_HISTORY_LENGTH);
  const isItemFinished = (passed.reading?.value ?? null) === null;
  const advanced = advanceFromStep({ ...session, history }, context, passed.step, isItemFinished);
  return passed.entryId && isOverwriteLikely(advanced, context, passed.step.plotId)
    ? { ...advanced, isTurnPending: true }
    : advanced;
}

function saveReading(
  session: ScoringSession,
  context: TransitionContext,
  { step, item }: { step: ScoringStep; item: TraitItem },
  reading: Reading,
): ScoringTransition {
  const corrected = findRevisableObservations(item, step.plotId, context).find(
    ({ subsampleNumber }) => subsampleNumber === step.subsampleNumber,
  );
  const entryId = corrected?.entryId ?? context.createEntryId();
  const replacedReading = corrected && {
    value: corrected.value,
    missingReason: corrected.missingReason,
  };
  return {
    session: passStep(session, context, { step, entryId, reading, replacedReading }),
    write: { kind: corrected ? 'revise' : 'create', entryId, step, trait: item.trait, reading },
  };
}

function undoLastStep(session: ScoringSession, context: ScoringContext): ScoringTransition {
  const passed = session.history.at(-1);
  if (session.typedText || !passed) {
    return { session: unfreezeTarget({ ...session, typedText: '' }, context) };
  }
  const { step, entryId, reading, replacedReading } = passed;
  const undone = moveToStep({ ...session, history: session.history.slice(0, -1) }, context, step);
  const item = findVisitItem(context.items, step);
  // An entry that was edited, moved or deleted elsewhere since then is left as it is.
  const isUnchanged = item
    ?.getObservations(step.plotId)
    .some((other) => other.entryId === entryId && other.value === (reading?.value ?? null));
  if (!entryId || !isUnchanged) return { session: undone };
  if (item?.kind === 'measurement' && replacedReading) {
    return {
      session: undone,
      write: { kind: 'revise', entryId, step, trait: item.trait, reading: replacedReading },
    };
  }
  return { session: undone, write: { kind: 'delete', entryId, step } };
}

/** A tap that waited for a write was made on the previous step's keys, which may be another trait's. */
function isValueOfTrait(trait: Trait, value: EntryValue): boolean {
  if (trait.type === 'date') return calendarDateSchema.safeParse(value).success;
  return trait.type === 'categorical' && !!trait.categories?.some((item) => item === value);
}

function isSingleKeyValue(context: ScoringContext, trait: Trait, key: KeypadKey): boolean {
  return context.isSingleKey && isSingleDigitScale(trait) && /^\d$/.test(key);
}

function applyEvent(
  session: ScoringSession,
  event: ScoringEvent,
  context: TransitionContext,
): ScoringTransition {
  const { step, typedText } = session;
  const item = findVisitItem(context.items, step);
  const refuse = (refusal: ScoringRefusal): ScoringTransition => ({ session, refusal });

  switch (event.type) {
    case 'position':
      return { session: followPosition({ ...session, positionPlotId: event.plotId }, context) };
    case 'reveal-keys':
      return { session };
    case 'freeze':
      return { session: { ...session, isTargetFrozen: step !== null } };
    case 'unfreeze':
      return { session: unfreezeTarget(session, context) };
    case 'stop':
      return typedText ? refuse('half-typed') : { session };
    case 'restart-visit':
      return {
        session: { ...session, typedText: '', step: step && getFirstStep(context, step.plotId) },
      };
    case 'confirm-turn':
      return { session: { ...session, isTurnPending: false } };
    case 'undo':
      return undoLastStep(session, context);
    case 'select-plot':
      if (typedText) return event.plotId === step?.plotId ? { session } : refuse('half-typed');
      if (!context.route.getPass(event.plotId)) return { session };
      return { session: moveToPlot(session, context, event.plotId) };
    case 'previous': {
      if (typedText) return refuse('half-typed');
      const previousStep = findPreviousStep(session, context);
      return { session: previousStep ? moveToStep(session, context, previousStep) : session };
    }
    case 'captured':
      return step?.plotId === event.plotId && item?.kind === event.kind
        ? { session: passStep(session, context, { step, entryId: event.entryId }) }
        : { session };
    default:
  }

  if (session.isTurnPending) return refuse('turn-pending');
  if (!step || !item) return refuse('no-target');
  if (event.type === 'skip') {
    return typedText ? refuse('half-typed') : { session: passStep(session, context, { step }) };
  }
  if (item.kind !== 'measurement') return refuse('other-trait');

  const { trait } = item;
  const save = (value: EntryValue | null, missingReason: string | null = null): ScoringTransition =>
    saveReading(session, context, { step, item }, { value, missingReason });
  const typeText = (text: string): ScoringTransition => ({
    session: {
      ...session,
      typedText: text,
      isTargetFrozen: session.isTargetFrozen || !!text,
      lastTap: null,
    },
  });
  switch (event.type) {
    case 'missing':
      return save(null, event.missingReason);
    case 'value':
      return isValueOfTrait(trait, event.value) ? save(event.value) : refuse('other-trait');
    case 'text':
      return trait.type === 'text' ? typeText(event.text) : refuse('other-trait');
    case 'key':
      if (trait.type !== 'numeric') return refuse('other-trait');
      return !typedText && isSingleKeyValue(context, trait, event.key)
        ? save(Number(event.key))
        : typeText(applyKeypadKey(typedText, event.key));
    case 'submit': {
      const text = (event.text ?? typedText).trim();
      if (!text) return { session };
      if (trait.type === 'text') return save(text);
      if (trait.type !== 'numeric') return refuse('other-trait');
      const value = parseDecimal(text);
      return value === null ? refuse('not-a-number') : save(value);
    }
  }
}

/** Buttons that stay in place when pressed, so a double tap on them cannot land on a digit. */
const FIXED_BUTTONS: readonly ScoringInput['type'][] = ['submit', 'skip', 'previous', 'undo'];

/**
 * The scoring state machine. A tap within `DOUBLE_TAP_MS` of one that changed the step is ignored.
 * Fast typing is not: "11", and a digit straight after Save, are meant.
 */
export function reduceSession(
  session: ScoringSession,
  event: ScoringEvent,
  context: TransitionContext,
): ScoringTransition {
  const transition = applyEvent(session, event, context);
  if (!('tapAtMs' in event)) return transition;

  const { lastTap } = session;
  const atMs = event.tapAtMs;
  const isTyping = event.type === 'key' && !transition.write;
  const isSoonAfter = lastTap && atMs >= lastTap.atMs && atMs <= lastTap.atMs + DOUBLE_TAP_MS;
  if (isSoonAfter && (!isTyping || lastTap.isTypingGuarded)) {
    return { session: { ...session, lastTap: { ...lastTap, atMs } } };
  }
  if (transition.refusal || isTyping) return transition;
  const tap = { atMs, isTypingGuarded: !FIXED_BUTTONS.includes(event.type) };
  return { ...transition, session: { ...transition.session, lastTap: tap } };
}
