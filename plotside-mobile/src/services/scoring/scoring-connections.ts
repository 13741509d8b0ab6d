import {
  formatTimestamp,
  isSameTarget,
  NO_POSITION_DWELL,
  POSITION_DWELL_MS,
  trackPositionDwell,
  type Plot,
  type Target,
} from '@plotside/core';
import type { Clock } from '../../adapters/clock';
import type { Unsubscribe } from '../../types/subscription';
import type { TargetService } from '../map/target.service';
import type { TrialPositionService } from '../position/trial-position.service';
import type { SessionRunner } from './session-runner';
import type { LiveVisitItem } from './visit-items';

/**
 * Shows the session's plot on the map, and hands a tapped plot to the session. On disconnecting,
 * the plot stays on the card, ready for a note.
 */
export function connectTarget(
  runner: SessionRunner,
  target: TargetService,
  getPlot: (plotId: string) => Plot | undefined,
): Unsubscribe {
  let shownTarget: Target | null = null;

  function releaseTarget(): void {
    if (shownTarget && target.store.getState().frozenTarget === shownTarget) {
      target.setFrozenTarget(null);
    }
  }

  function updateTarget(): void {
    const { tappedPlot, gatheredPlots, frozenTarget } = target.store.getState();
    const { session, failure } = runner.store.getState();
    if (tappedPlot) {
      target.clearSelection();
      if (!failure) runner.dispatchEvent({ type: 'select-plot', plotId: tappedPlot.id });
      return;
    }
    const plot = session.step && getPlot(session.step.plotId);
    if (!plot || gatheredPlots.length > 0) return releaseTarget();
    const { source } = session;
    if (isSameTarget(frozenTarget, { source, plots: [plot] })) return;
    shownTarget = { source, plots: [plot] };
    target.setFrozenTarget(shownTarget);
  }

  // A plot tapped before the panel opened has had its say in the set-up.
  if (target.store.getState().tappedPlot) target.clearSelection();
  const subscriptions = [
    runner.store.subscribe(updateTarget),
    target.store.subscribe(updateTarget),
  ];
  updateTarget();
  return () => {
    subscriptions.forEach((unsubscribe) => unsubscribe());
    const { frozenTarget } = target.store.getState();
    const isKept =
      frozenTarget && frozenTarget === shownTarget && frozenTarget.source !== 'proposal';
    if (isKept) target.selectPlot(frozenTarget.plots[0]!);
    releaseTarget();
  };
}

/** Tells the session which plot the recorder has stood in for long enough. */
export function connectPosition(
  runner: SessionRunner,
  positionStore: TrialPositionService['store'],
  clock: Clock,
): Unsubscribe {
  let dwell = NO_POSITION_DWELL;
  let cancelTimer: Unsubscribe | undefined;

  function updateDwell(): void {
    const nowMs = clock.getMonotonicMs();
    dwell = trackPositionDwell(dwell, positionStore.getState().proposedPlot?.id ?? null, nowMs);
    cancelTimer?.();
    if (dwell.proposedPlotId !== dwell.targetPlotId) {
      cancelTimer = clock.startTimer(updateDwell, dwell.proposedAtMs + POSITION_DWELL_MS - nowMs);
    }
    runner.dispatchEvent({ type: 'position', plotId: dwell.targetPlotId });
  }

  const unsubscribe = positionStore.subscribe((state, previousState) => {
    if (state.proposedPlot !== previousState.proposedPlot) updateDwell();
  });
  updateDwell();
  return () => {
    unsubscribe();
    cancelTimer?.();
    runner.dispatchEvent({ type: 'position', plotId: null });
  };
}

/** Tells the session about each photo or sample that Entry capture saves on its plot. */
export function connectCaptures(
  runner: SessionRunner,
  items: readonly LiveVisitItem[],
  { recorderId, clock }: { recorderId: string; clock: Clock },
): Unsubscribe {
  let stepShownAt = formatTimestamp(clock.getTimeMs());

  function checkItem({ kind, live }: LiveVisitItem): void {
    const plotId = runner.store.getState().session.step?.plotId;
    if (kind === 'measurement' || !plotId) return;
    const entryId = live.byPlot
      .get(plotId)
      ?.find((entry) => entry.recorderId === recorderId && entry.recordedAt > stepShownAt)?.entryId;
    if (!entryId) return;
    runner.dispatchEvent({ type: 'captured', kind, plotId, entryId });
    runner.dispatchEvent({ type: 'reveal-keys', tapAtMs: clock.getMonotonicMs() });
  }

  const subscriptions = [
    ...items.map((item) => item.live.store.subscribe(() => checkItem(item))),
    runner.store.subscribe(({ session }, previous) => {
      if (session.step !== previous.session.step) stepShownAt = formatTimestamp(clock.getTimeMs());
    }),
  ];
  return () => subscriptions.forEach((unsubscribe) => unsubscribe());
}
