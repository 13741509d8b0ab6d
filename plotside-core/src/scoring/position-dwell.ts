export const POSITION_DWELL_MS = 1000;

export interface PositionDwell {
  proposedPlotId: string | null;
  /** The monotonic time since which `proposedPlotId` has been proposed without a break. */
  proposedAtMs: number;
  /** The last plot that was proposed for `POSITION_DWELL_MS`. */
  settledPlotId: string | null;
  /** The plot that "follow my position" scores. */
  targetPlotId: string | null;
}

export const NO_POSITION_DWELL: PositionDwell = {
  proposedPlotId: null,
  proposedAtMs: 0,
  settledPlotId: null,
  targetPlotId: null,
};

/**
 * Call when the proposal changes, and again `POSITION_DWELL_MS` later. Losing the proposal loses
 * the target at once; a fix that flickers back into the settled plot restores it at once.
 */
export function trackPositionDwell(
  dwell: PositionDwell,
  proposedPlotId: string | null,
  nowMs: number,
): PositionDwell {
  const proposedAtMs = proposedPlotId === dwell.proposedPlotId ? dwell.proposedAtMs : nowMs;
  const tracked = { ...dwell, proposedPlotId, proposedAtMs };
  if (proposedPlotId === null) return { ...tracked, targetPlotId: null };
  return proposedPlotId === dwell.settledPlotId || nowMs >= proposedAtMs + POSITION_DWELL_MS
    ? { ...tracked, settledPlotId: proposedPlotId, targetPlotId: proposedPlotId }
    : tracked;
}
