import {
  chooseWalkingAxis,
  computeOrderFrom,
  createWalkingRoute,
  findCornerPlot,
  predictWalkingRoute,
  type LonLat,
  type Plot,
  type Trait,
  type WalkingOrderOptions,
  type WalkingRoute,
} from '@plotside/core';
import type { ScoringPlan, ScoringRun } from './scoring-preferences';
import { getTraitItemKey, listItemChoices } from './visit-items';

/** A run that has not started yet. */
export interface ScoringSetup {
  plan: ScoringPlan;
  route: WalkingRoute;
  /** The head of `route`, unless an unfinished run carries on. */
  firstPlot: Plot;
}

interface SetupDefaults {
  /** Not empty. */
  plots: readonly Plot[];
  lastRun: ScoringRun | null;
  today: string;
  stickyTrait: Trait | null;
  /** The plot that the card names. */
  targetPlot: Plot | null;
  position: LonLat | null;
}

function getLastOrder(plots: readonly Plot[], lastRun: ScoringRun | null): WalkingOrderOptions {
  return lastRun?.plan.order ?? { axis: chooseWalkingAxis(plots), isSerpentine: true };
}

function applyOrder(
  plots: readonly Plot[],
  plan: ScoringPlan,
  order: WalkingOrderOptions,
): ScoringSetup {
  const route = createWalkingRoute(plots, order);
  return { plan: { ...plan, order }, route, firstPlot: route.plots[0]! };
}

/** Both directions return to their defaults, which lead into the trial from any corner. */
export function startSetupAt(
  plots: readonly Plot[],
  plan: ScoringPlan,
  plot: Plot,
  axis = plan.order.axis,
): ScoringSetup {
  return applyOrder(plots, plan, {
    axis,
    isSerpentine: plan.order.isSerpentine,
    startPlotId: plot.id,
  });
}

/** At a corner, a reversal would lead out of the trial, so it moves to the opposite corner. */
export function toggleSetupOrder(
  plots: readonly Plot[],
  { plan, route, firstPlot }: ScoringSetup,
  option: 'isSerpentine' | 'isFirstPassReversed' | 'isPassOrderReversed',
): ScoringSetup {
  const order = computeOrderFrom(plots, route, firstPlot);
  const isAtCorner =
    createWalkingRoute(plots, { ...order, startPlotId: undefined }).plots[0] === firstPlot;
  const startPlotId = isAtCorner ? undefined : firstPlot.id;
  return applyOrder(plots, plan, { ...order, startPlotId, [option]: !order[option] });
}

/**
 * Keeps the last run's choices. It starts where today's unfinished run stopped, or at the card's
 * plot, or at the corner nearest to the recorder.
 */
export function createDefaultSetup(defaults: SetupDefaults): ScoringSetup {
  const { plots, lastRun, stickyTrait, targetPlot, position } = defaults;
  const stickyKey = stickyTrait && getTraitItemKey(stickyTrait);
  const isSameVisit = !!lastRun && (!stickyKey || lastRun.plan.itemKeys.includes(stickyKey));
  const plan: ScoringPlan = {
    isFollowingPosition: false,
    isSkippingRecorded: false,
    ...lastRun?.plan,
    order: getLastOrder(plots, lastRun),
    itemKeys: isSameVisit ? lastRun.plan.itemKeys : [stickyKey ?? listItemChoices([])[0]!.key],
  };
  const stoppedPlotId =
    isSameVisit && lastRun.day === defaults.today && lastRun.session.step?.plotId;
  const stoppedPlot = plots.find(({ id }) => id === stoppedPlotId);
  if (stoppedPlot) {
    const resumed = {
      ...applyOrder(plots, plan, plan.order),
      firstPlot: targetPlot ?? stoppedPlot,
    };
    // A new order would default to rising numbers, and so turn back over a return pass.
    if (resumed.route.getPass(stoppedPlot.id)?.includes(resumed.firstPlot)) return resumed;
  }
  if (targetPlot) return startSetupAt(plots, plan, targetPlot);
  const { axis, isSerpentine } = plan.order;
  const setup = applyOrder(plots, plan, { axis, isSerpentine });
  const corner = position && findCornerPlot(setup.route, position);
  return corner && corner !== setup.firstPlot ? startSetupAt(plots, plan, corner) : setup;
}

/** Returns a function that takes each plot saved outside the panel, and names the one after it. */
export function createNextPlotPredictor(
  plots: readonly Plot[],
  getLastRun: () => ScoringRun | null,
): (savedPlot: Plot) => Plot | undefined {
  let route: WalkingRoute | undefined;
  let previousPlot: Plot | undefined;
  return (savedPlot) => {
    route ??= createWalkingRoute(plots, getLastOrder(plots, getLastRun()));
    route = predictWalkingRoute(plots, route, previousPlot, savedPlot);
    previousPlot = savedPlot;
    return route.getNeighbour(savedPlot.id, 1);
  };
}
