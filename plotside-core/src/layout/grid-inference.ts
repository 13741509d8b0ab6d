import { computeMedian, groupItems } from '../collections.ts';
import type { Bbox } from '../contract/index.ts';
import type { GridAxis } from '../geometry/index.ts';
import { formatCount } from '../text/counts.ts';
import type { AlignedPlot } from './alignment.ts';
import { listLabels, refuseLayout } from './messages.ts';

/** A plot narrower than this fraction of the median is clipped, so its centre is off its line. */
const MIN_WHOLE_PLOT_FRACTION = 0.9;
/** Plots with a lower ratio of length to width have no long axis to orient the ranges by. */
const MIN_ELONGATION = 1.2;

/** A division of the plots into parallel lines: the rows, or the ranges. */
interface LineNumbering {
  /** From 1, by plot index. */
  lineNumbers: number[];
  /** The plots' median extent across the lines. */
  extentM: number;
  direction: string;
}

export interface GridNumbers extends Record<GridAxis, number[]> {
  warnings: string[];
}

interface Line {
  centreM: number;
  /** Otherwise `centreM` is that of a clipped plot, and only approximate. */
  hasWholePlot: boolean;
}

function findInsertionIndex(lines: readonly Line[], centreM: number): number {
  let low = 0;
  let high = lines.length;
  while (low < high) {
    const middle = (low + high) >> 1;
    if (lines[middle]!.centreM < centreM) low = middle + 1;
    else high = middle;
  }
  return low;
}

/**
 * Numbers the lines that run along y, by ascending x. A sweep along y moves each line to its latest
 * plot, so a line may be skewed, curved or interrupted.
 */
function traceLines(boxes: readonly Bbox[], direction: string): LineNumbering {
  const extentM = computeMedian(boxes.map((box) => box[2] - box[0]));
  const sortedBoxes = [...boxes].sort((left, right) => left[1] - right[1]);
  const isWholePlot = (box: Bbox): boolean => box[2] - box[0] >= extentM * MIN_WHOLE_PLOT_FRACTION;
  const lines: Line[] = [];

  function assignLine(box: Bbox): Line {
    const centreM = (box[0] + box[2]) / 2;
    const index = findInsertionIndex(lines, centreM);
    const getDistanceM = (line: Line): number => Math.abs(line.centreM - centreM);
    let [line] = lines
      .slice(Math.max(index - 1, 0), index + 1)
      .filter((candidate) => getDistanceM(candidate) <= extentM / 2)
      .sort(
        (left, right) =>
          Number(right.hasWholePlot) - Number(left.hasWholePlot) ||
          getDistanceM(left) - getDistanceM(right),
      );
    if (!line) {
      line = { centreM, hasWholePlot: false };
      lines.splice(index, 0, line);
    }
    if (isWholePlot(box)) {
      line.centreM = centreM;
      line.hasWholePlot = true;
    } else {
      // A clipped plot moves the line only as far as it takes to contain the plot.
      line.centreM = Math.min(Math.max(line.centreM, box[2] - extentM / 2), box[0] + extentM / 2);
    }
    return line;
  }

  // A reverse sweep puts each line at its first whole plot, for the clipped plots before that one.
  sortedBoxes.filter(isWholePlot).reverse().forEach(assignLine);
  const lineByBox = new Map(sortedBoxes.map((box) => [box, assignLine(box)]));
  const usedLines = new Set(lineByBox.values());
  const numberByLine = new Map(
    lines.filter((line) => usedLines.has(line)).map((line, index) => [line, index + 1]),
  );
  const lineNumbers = boxes.map((box) => numberByLine.get(lineByBox.get(box)!)!);
  return { lineNumbers, extentM, direction };
}

/** Maps each line number to the distinct values of `axis` that the file gives on that line. */
function collectDeclaredValues(
  plots: readonly AlignedPlot[],
  axis: GridAxis,
  { lineNumbers }: LineNumbering,
): Map<number, number[]> {
  const valuesByLine = new Map<number, number[]>();
  for (const [lineNumber, line] of groupItems(plots, (_plot, index) => lineNumbers[index]!)) {
    valuesByLine.set(lineNumber, [...new Set(line.flatMap((plot) => plot.properties[axis] ?? []))]);
  }
  return valuesByLine;
}

function countConflicts(
  plots: readonly AlignedPlot[],
  numberings: Record<GridAxis, LineNumbering>,
): number {
  return [
    ...collectDeclaredValues(plots, 'row', numberings.row).values(),
    ...collectDeclaredValues(plots, 'range', numberings.range).values(),
  ].reduce((count, values) => count + Math.max(values.length - 1, 0), 0);
}

/** Follows the file's own numbers; without any, the plots of a range share their long sides. */
function assignAxes(plots: readonly AlignedPlot[]): Record<GridAxis, LineNumbering> {
  const boxes = plots.map((plot) => plot.bounds);
  const eastward = traceLines(boxes, 'west to east');
  const southward = traceLines(
    boxes.map((box) => [-box[3], box[0], -box[1], box[2]]),
    'north to south',
  );
  const rangesEastward = { row: southward, range: eastward };
  const rangesSouthward = { row: eastward, range: southward };
  const southwardPreference =
    countConflicts(plots, rangesEastward) - countConflicts(plots, rangesSouthward) ||
    southward.extentM - eastward.extentM * MIN_ELONGATION;
  return southwardPreference > 0 ? rangesSouthward : rangesEastward;
}

/** Returns each plot's row and range, reading those that the file lacks off the geometry. */
export function resolveGridNumbers(plots: readonly AlignedPlot[]): GridNumbers {
  const warnings: string[] = [];
  let numberings: Record<GridAxis, LineNumbering> | undefined;

  function resolveAxis(axis: GridAxis): number[] {
    const unnumberedPlots = plots.filter((plot) => plot.properties[axis] === undefined);
    if (unnumberedPlots.length === 0) return plots.map((plot) => plot.properties[axis]!);
    numberings ??= assignAxes(plots);
    const { lineNumbers, direction } = numberings[axis];
    if (unnumberedPlots.length === plots.length) {
      warnings.push(
        `The layout has no ${axis} numbers, so they were read from the geometry: ` +
          `${formatCount(new Set(lineNumbers).size, axis)}, numbered ${direction}. ` +
          `To use a column instead, set propertyNames.${axis}.`,
      );
      return lineNumbers;
    }

    const valuesByLine = collectDeclaredValues(plots, axis, numberings[axis]);
    const values = plots.map((plot, index) => {
      const lineValues = valuesByLine.get(lineNumbers[index]!)!;
      return plot.properties[axis] ?? (lineValues.length === 1 ? lineValues[0]! : NaN);
    });
    const unresolvedPlots = plots.filter((_plot, index) => Number.isNaN(values[index]));
    if (unresolvedPlots.length > 0) {
      refuseLayout(
        'layout.features',
        `The ${axis} is missing and the plots in line do not determine it. Fill it in for ` +
          `${formatCount(unresolvedPlots.length, 'plot')}: ${listLabels(unresolvedPlots)}.`,
      );
    }
    warnings.push(
      `The ${axis} of ${formatCount(unnumberedPlots.length, 'plot')} was missing and was read ` +
        `from the geometry: ${listLabels(unnumberedPlots)}.`,
    );
    return values;
  }

  return { row: resolveAxis('row'), range: resolveAxis('range'), warnings };
}
