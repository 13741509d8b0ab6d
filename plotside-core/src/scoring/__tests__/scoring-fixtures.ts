import { createGridPlots } from '../../__tests__/fixtures.ts';
import { isOutOfRange } from '../../entries/index.ts';
import {
  createWalkingRoute,
  EMPTY_SESSION,
  getCalendarDay,
  reduceSession,
  startSession,
  summarisePlot,
} from '../index.ts';

export const TODAY_AT = new Date(2027, 5, 15, 12).toISOString();
export const LAST_WEEK_AT = new Date(2027, 5, 8, 12).toISOString();

export function createTrait(id, type, fields = {}) {
  return { id, name: id, type, subsampleCount: 1, ...fields };
}

export const LODGING = createTrait('lodging', 'categorical', { categories: [...'123456789'] });
export const HEIGHT = createTrait('height', 'numeric', { expectedMin: 0, expectedMax: 100 });
export const RUST = createTrait('rust', 'numeric', { expectedMin: 0, expectedMax: 9 });
export const EARS = createTrait('ears', 'numeric', { subsampleCount: 5 });

/** A grid whose plots have their labels as ids. */
export function createPlots(options) {
  return createGridPlots(options).map((plot) => ({ ...plot, id: plot.label }));
}

export function createObservation(value, fields = {}) {
  return {
    entryId: 'earlier',
    plotId: '101',
    value,
    missingReason: value === null ? 'Lodged' : null,
    subsampleNumber: 1,
    outOfRange: false,
    isGathered: false,
    recorderId: 'ada',
    recorderName: 'Ada',
    recordedAt: TODAY_AT,
    ...fields,
  };
}

/** Runs the state machine over an in-memory list of observations, each with its `traitId`. */
export function createScorer(visit, { observations = [], grid, ...options } = {}) {
  let entryCount = 0;
  let nowMs = 0;
  function createItem(item) {
    const getObservations = (plotId) =>
      observations.filter(
        (other) => other.plotId === plotId && other.traitId === (item.id ?? item),
      );
    if (typeof item === 'string') return { key: item, kind: item, getObservations };
    const getSummary = (plotId) => summarisePlot(item, getObservations(plotId), '');
    return { key: item.id, kind: 'measurement', trait: item, getObservations, getSummary };
  }
  const context = {
    route: createWalkingRoute(createPlots(grid), { axis: 'range', isSerpentine: true }),
    items: visit.map(createItem),
    isFollowingPosition: false,
    isSkippingRecorded: false,
    isSingleKey: false,
    recorderId: 'ada',
    today: getCalendarDay(TODAY_AT),
    createEntryId: () => `entry-${++entryCount}`,
    ...options,
  };

  function applyWrite({ kind, entryId, step, trait, reading }) {
    const index = observations.findIndex((other) => other.entryId === entryId);
    if (kind === 'delete') return observations.splice(index, 1);
    const result = { ...reading, outOfRange: isOutOfRange(trait, reading.value) };
    if (kind === 'revise') return Object.assign(observations[index], result);
    const { plotId, subsampleNumber } = step;
    observations.push(
      createObservation(null, { ...result, entryId, plotId, subsampleNumber, traitId: trait.id }),
    );
  }

  const scorer = {
    context,
    observations,
    session: startSession(EMPTY_SESSION, context),
    send(event) {
      const transition = reduceSession(scorer.session, event, context);
      if (transition.write) applyWrite(transition.write);
      scorer.session = transition.session;
      return transition;
    },
    tap: (input, delayMs = 400) =>
      scorer.send({
        ...(typeof input === 'string' ? { type: input } : input),
        tapAtMs: (nowMs += delayMs),
      }),
    tapValue: (value, delayMs) => scorer.tap({ type: 'value', value }, delayMs),
    typeKeys: (keys, delayMs) => [...keys].map((key) => scorer.tap({ type: 'key', key }, delayMs)),
    enterNumber(digits) {
      scorer.typeKeys(digits);
      return scorer.tap('submit');
    },
    getStep() {
      const { step } = scorer.session;
      return step && `${step.plotId} ${step.itemKey} ${step.subsampleNumber}`;
    },
    getValues: () =>
      observations.map(({ plotId, value, missingReason }) => `${plotId}=${value ?? missingReason}`),
  };
  return scorer;
}
