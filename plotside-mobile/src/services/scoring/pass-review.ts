import {
  findOwnObservations,
  findPassPlots,
  getCalendarDay,
  selectTraitItems,
  resumeAfterShift,
  type Plot,
  type PlotEntries,
  type Revision,
  type Shift,
  type ShiftPlan,
} from '@plotside/core';
import type { EntryService } from '../entries/entry.service';
import type { ActiveRun, ScoringService } from './scoring.service';

/** `entries` are the recorder's own from this run, oldest first. */
export interface ReviewedPlot extends PlotEntries<Revision> {
  plot: Plot;
  /** False for the plots on either side of the pass, which only receive values. */
  isInPass: boolean;
  /** Whether the plot also displays a value that a shift leaves in place. */
  hasOtherValues: boolean;
}

export type ShiftRun = Omit<Shift, 'direction'>;

/**
 * The run after a tap on the row at `index`. The first tap takes every value from there on; a tap
 * further down ends the run there; a tap on its first row clears it.
 */
export function selectRun(
  plots: readonly ReviewedPlot[],
  run: ShiftRun | null,
  index: number,
): ShiftRun | null {
  if (run && index > run.firstIndex)
    return { ...run, lastIndex: index === run.lastIndex ? index - 1 : index };
  if (index === run?.firstIndex) return null;
  const lastIndex = plots.map((plot) => plot.isInPass && plot.entries.length > 0).lastIndexOf(true);
  return { firstIndex: index, lastIndex: run?.lastIndex ?? lastIndex };
}

/** Reads the last `passCount` passes up to the one that holds `plotId`. */
export async function loadPassReview(
  entries: EntryService,
  { route, items, startedAt }: ActiveRun,
  { recorderId, plotId, passCount }: { recorderId: string; plotId: string; passCount: number },
): Promise<ReviewedPlot[]> {
  const isFromRun = (revision: Revision): boolean =>
    revision.recorderId === recorderId &&
    revision.plotIds.length === 1 &&
    revision.revisedAt >= startedAt &&
    getCalendarDay(revision.recordedAt) >= getCalendarDay(startedAt) &&
    items.some((item) =>
      item.kind === 'measurement'
        ? findOwnObservations(item, revision.plotIds[0]!, recorderId).some(
            ({ entryId }) => entryId === revision.id,
          )
        : item.kind === revision.kind && revision.recordedAt >= startedAt,
    );

  async function reviewPlot(plot: Plot, isInPass: boolean): Promise<ReviewedPlot> {
    const hasEntries = items.some(({ live }) => live.byPlot.has(plot.id));
    const history = hasEntries
      ? await entries.getPlotHistoryQuery(plot.trialId, plot.id).queryFn()
      : [];
    const revisions = history.map(({ revision }) => revision).filter(isFromRun);
    const hasOtherValues = selectTraitItems(items)
      .flatMap((item) => item.getSummary(plot.id).observations)
      .some(({ entryId }) => !revisions.some(({ id }) => id === entryId));
    return { plot, plotId: plot.id, entries: revisions.reverse(), isInPass, hasOtherValues };
  }

  const passPlots = findPassPlots(route, plotId, passCount);
  const before = route.getNeighbour(passPlots[0]!.id, -1);
  const after = route.getNeighbour(passPlots.at(-1)!.id, 1);
  return Promise.all(
    [before, ...passPlots, after]
      .filter((plot) => plot !== undefined)
      .map((plot) => reviewPlot(plot, plot !== before && plot !== after)),
  );
}

/** Moves the values in one transaction, then asks about the plot after the last one with a value. */
export async function applyShift(
  entries: EntryService,
  scoring: ScoringService,
  run: ActiveRun,
  { moves, preview }: ShiftPlan<Revision>,
): Promise<void> {
  await entries.applyChanges(
    moves.map(({ entry, plotId }) => ({
      type: 'edit',
      entryId: entry.id,
      edit: { plotIds: [plotId] },
    })),
  );
  const lastPlotId = preview.filter((plot) => plot.entries.length > 0).at(-1)!.plotId;
  await scoring.runner.replaceSession((session) =>
    resumeAfterShift(session, scoring.getContext(run), lastPlotId),
  );
}
