import {
  findVisitItem,
  selectTraitItems,
  type ScoringContext,
  type ScoringSession,
  type ScoringStep,
  type VisitItem,
} from './session-state.ts';

function getSubsampleCount(item: VisitItem): number {
  return item.kind === 'measurement' ? item.trait.subsampleCount : 1;
}

/** A partly recorded trait continues at its gaps; a complete one is gone through again. */
function findSubsampleNumber(
  { isSkippingRecorded }: ScoringContext,
  item: VisitItem,
  plotId: string,
  minNumber: number,
): number | null {
  const summary = item.kind === 'measurement' ? item.getSummary(plotId) : undefined;
  if (summary?.isComplete && isSkippingRecorded) return null;
  const recorded = summary?.isComplete ? [] : (summary?.observations ?? []);
  for (let number = minNumber; number <= getSubsampleCount(item); number++) {
    if (!recorded.some(({ subsampleNumber }) => subsampleNumber === number)) return number;
  }
  return null;
}

function findStepFrom(
  context: ScoringContext,
  plotId: string,
  itemIndex = 0,
  minNumber = 1,
): ScoringStep | null {
  const item = context.items[itemIndex];
  if (!item) return null;
  const subsampleNumber = findSubsampleNumber(context, item, plotId, minNumber);
  return subsampleNumber === null
    ? findStepFrom(context, plotId, itemIndex + 1)
    : { plotId, itemKey: item.key, subsampleNumber };
}

export function getFirstStep(context: ScoringContext, plotId: string): ScoringStep {
  return (
    findStepFrom(context, plotId) ?? { plotId, itemKey: context.items[0]!.key, subsampleNumber: 1 }
  );
}

/** The last subsample of `item` that has a value on the plot, or else its first. */
function getLastStep(item: VisitItem, plotId: string): ScoringStep {
  const last = item.kind === 'measurement' ? item.getSummary(plotId).observations.at(-1) : null;
  const subsampleNumber = Math.min(last?.subsampleNumber ?? 1, getSubsampleCount(item));
  return { plotId, itemKey: item.key, subsampleNumber };
}

function isPlotSkipped(context: ScoringContext, plotId: string): boolean {
  if (!context.isSkippingRecorded) return false;
  const traitItems = selectTraitItems(context.items);
  return traitItems.length > 0 && traitItems.every((item) => item.getSummary(plotId).isComplete);
}

/** The first step at `plotId` or further along the route, if any plot there is not skipped. */
function findStepOnRoute(context: ScoringContext, plotId: string | undefined): ScoringStep | null {
  let candidateId = plotId;
  while (candidateId && isPlotSkipped(context, candidateId)) {
    candidateId = context.route.getNeighbour(candidateId, 1)?.id;
  }
  return candidateId ? getFirstStep(context, candidateId) : null;
}

/** The plot just visited is no target, so a tap made early on the next plot cannot overwrite it. */
export function followPosition(session: ScoringSession, context: ScoringContext): ScoringSession {
  if (!context.isFollowingPosition || session.isTargetFrozen) return session;
  const { positionPlotId, lastPlotId } = session;
  const hasTarget = positionPlotId !== null && positionPlotId !== lastPlotId;
  const step = hasTarget ? getFirstStep(context, positionPlotId) : null;
  return { ...session, step, source: 'proposal', isTurnPending: false };
}

/** Lets the position choose the plot again, unless it was tapped or its visit has begun. */
export function unfreezeTarget(session: ScoringSession, context: ScoringContext): ScoringSession {
  const { step, source, typedText, history } = session;
  const hasVisitBegun = !!typedText || (!!step && history.at(-1)?.step.plotId === step.plotId);
  const isTargetFrozen = source === 'tapped' || hasVisitBegun;
  return followPosition({ ...session, isTargetFrozen }, context);
}

/** Goes to a step that the recorder asked for, and stays there. */
export function moveToStep(
  session: ScoringSession,
  context: ScoringContext,
  step: ScoringStep,
): ScoringSession {
  const newPlotSource = context.isFollowingPosition ? 'tapped' : 'order';
  const source = step.plotId === session.step?.plotId ? session.source : newPlotSource;
  return { ...session, step, source, isTurnPending: false, isTargetFrozen: true, typedText: '' };
}

export function moveToPlot(
  session: ScoringSession,
  context: ScoringContext,
  plotId: string,
): ScoringSession {
  const step = plotId === session.step?.plotId ? session.step : getFirstStep(context, plotId);
  return { ...moveToStep(session, context, step), source: 'tapped' };
}

/** Leaves `step` for the next subsample or, if `isItemFinished`, the next item or plot. */
export function advanceFromStep(
  session: ScoringSession,
  context: ScoringContext,
  { plotId, itemKey, subsampleNumber }: ScoringStep,
  isItemFinished: boolean,
): ScoringSession {
  const itemIndex = context.items.findIndex((item) => item.key === itemKey);
  const minNumber = isItemFinished ? Infinity : subsampleNumber + 1;
  const visitStep = findStepFrom(context, plotId, itemIndex, minNumber);
  if (visitStep) return moveToStep(session, context, visitStep);

  const ended = { ...session, typedText: '', isTargetFrozen: false, lastPlotId: plotId };
  if (context.isFollowingPosition) return followPosition(ended, context);
  const { route } = context;
  const step = findStepOnRoute(context, route.getNeighbour(plotId, 1)?.id);
  const isTurnPending = step !== null && route.getPass(step.plotId) !== route.getPass(plotId);
  return { ...ended, step, source: 'order', isTurnPending };
}

function findPreviousPlotId(
  { step, lastPlotId, history }: ScoringSession,
  context: ScoringContext,
): string | undefined {
  if (!step) return lastPlotId ?? undefined;
  const passedPlotIds = history.map((passed) => passed.step.plotId);
  if (context.isFollowingPosition) {
    const index = passedPlotIds.indexOf(step.plotId);
    return index === -1 ? passedPlotIds.at(-1) : passedPlotIds[index - 1];
  }
  const adjacentId = context.route.getNeighbour(step.plotId, -1)?.id;
  let plotId = adjacentId;
  while (plotId && isPlotSkipped(context, plotId) && !passedPlotIds.includes(plotId)) {
    plotId = context.route.getNeighbour(plotId, -1)?.id;
  }
  return plotId ?? adjacentId;
}

export function findPreviousStep(
  session: ScoringSession,
  context: ScoringContext,
): ScoringStep | null {
  const { step } = session;
  if (step && !session.isTurnPending) {
    if (step.subsampleNumber > 1) return { ...step, subsampleNumber: step.subsampleNumber - 1 };
    const item = context.items[context.items.findIndex(({ key }) => key === step.itemKey) - 1];
    if (item) return getLastStep(item, step.plotId);
  }
  const plotId = findPreviousPlotId(session, context);
  return plotId ? getLastStep(context.items.at(-1)!, plotId) : null;
}

/** Starts at `plotId`, or at the position. Earlier steps can still be undone. */
export function startSession(
  previous: ScoringSession,
  context: ScoringContext,
  plotId = context.route.plots[0]?.id,
): ScoringSession {
  const session: ScoringSession = {
    ...previous,
    step: findStepOnRoute(context, plotId),
    source: 'order',
    isTurnPending: false,
    isTargetFrozen: false,
    typedText: '',
    lastPlotId: null,
  };
  return reconcileSession(session, context);
}

/** Fits `session` to a context whose traits or plots may have changed, keeping its plot. */
export function reconcileSession(session: ScoringSession, context: ScoringContext): ScoringSession {
  const isOnRoute = (plotId: string | null): boolean => !!plotId && !!context.route.getPass(plotId);
  const isValid = (step: ScoringStep): boolean => {
    const item = findVisitItem(context.items, step);
    return !!item && step.subsampleNumber <= getSubsampleCount(item) && isOnRoute(step.plotId);
  };
  const { step, history, lastPlotId } = session;
  const pruned = {
    ...session,
    history: history.slice(history.map((passed) => isValid(passed.step)).lastIndexOf(false) + 1),
    lastPlotId: isOnRoute(lastPlotId) ? lastPlotId : null,
  };
  if (!step || isValid(step)) return followPosition(pruned, context);
  if (isOnRoute(step.plotId)) {
    const restarted = { ...pruned, step: getFirstStep(context, step.plotId), typedText: '' };
    return followPosition(restarted, context);
  }
  const nextPlot = context.route.getNeighbour(pruned.lastPlotId ?? '', 1);
  const restarted = startSession(pruned, context, nextPlot?.id);
  return { ...restarted, isTurnPending: !context.isFollowingPosition && restarted.step !== null };
}

/** A stored session without what held only for its process. A new day also asks for the plot. */
export function restoreSession(stored: ScoringSession, isNewDay: boolean): ScoringSession {
  const session = { ...stored, positionPlotId: null, lastTap: null };
  return isNewDay ? { ...session, history: [], isTurnPending: stored.step !== null } : session;
}

/** Asks about the plot after `lastPlotId`. The steps that Undo knew are on other plots now. */
export function resumeAfterShift(
  session: ScoringSession,
  context: ScoringContext,
  lastPlotId: string,
): ScoringSession {
  const step = findStepOnRoute(context, context.route.getNeighbour(lastPlotId, 1)?.id);
  const isTurnPending = step !== null;
  return {
    ...session,
    step,
    source: 'order',
    isTurnPending,
    typedText: '',
    lastPlotId,
    history: [],
  };
}
