import {
  computeMetresPerPixel,
  createScreenProjection,
  measurePlotAxis,
  RADIANS_PER_DEGREE,
  type LonLat,
  type Plot,
  type PlotAxis,
  type PlotIndex,
} from '@plotside/core';
import { fontSizes } from '@plotside/core/tokens';
import type { Feature } from 'geojson';
import { abbreviateLabel } from '../../utils/label-text';
import { createPointFeature } from './map-features';
import { containsBbox, type MapWindow } from './map-window';
import type { GetPlotFill } from './plot-fills';

const MIN_LABELLED_WIDTH_PX = 11;
/** Labels on narrower plots would hide a route. */
const MIN_LABELLED_WIDTH_WITH_ROUTE_PX = 44;
/** Long plots repeat their label, so that one is in view wherever the recorder stands. */
const MIN_LABEL_SPACING_PX = 130;
const MAX_LABEL_SPACING_PX = 260;
const AVERAGE_CHARACTER_WIDTH_EM = 0.6;
const LINE_HEIGHT_EM = 1.4;
/** A label is wrapped only into lines of at least this many characters. */
const MIN_WRAPPED_LINE_LENGTH = 8;
const MAX_LARGE_LABEL_LENGTH = 10;
const TEXT_PADDING_PX = 4;
const MIN_SHORTENED_LENGTH = 6;
const FONT_SIZE_PER_WIDTH = 0.3;

/**
 * A character that is neither in `assets/glyphs` nor among the CJK ones that MapLibre draws from
 * system fonts. Requesting its missing glyph file would blank every label.
 */
const UNBUNDLED_CHARACTER =
  /[^\u0020-\u05ff\u1e00-\u21ff\u2700-\u27ff\u3040-\u30ff\u4e00-\u9fff\uac00-\ud7af]/gu;

/** Where a plot's label goes, and how much room it has there. */
export interface LabelSlot {
  plot: Plot;
  points: LonLat[];
  fontSize: number;
  /** The numbers of characters that fit horizontally and along the plot's long axis. */
  horizontalCapacity: number;
  axisCapacity: number;
  /** The number of horizontal lines that fit. */
  lineCapacity: number;
  /** The text rotation that follows the long axis. */
  axisRotationDeg: number;
}

function createLabelSlot(plot: Plot, axis: PlotAxis, { camera, bbox }: MapWindow): LabelSlot {
  const metresPerPixel = computeMetresPerPixel(camera.centre[1], camera.zoom);
  const widthPx = plot.minWidthM / metresPerPixel;
  const lengthPx = axis.lengthM / metresPerPixel;
  const maxFontSize = plot.label.length > MAX_LARGE_LABEL_LENGTH ? fontSizes.body : fontSizes.title;
  const fontSize = Math.round(
    Math.max(fontSizes.caption, Math.min(maxFontSize, widthPx * FONT_SIZE_PER_WIDTH)),
  );
  const characterPx = fontSize * AVERAGE_CHARACTER_WIDTH_EM;
  const spacingPx = Math.min(
    MAX_LABEL_SPACING_PX,
    Math.max(MIN_LABEL_SPACING_PX, plot.label.length * characterPx),
  );
  // An even count keeps labels off the centre, where the position dot and the route are drawn.
  const labelCount = Math.max(1, 2 * Math.floor(lengthPx / (2 * spacingPx)));
  const segmentPx = lengthPx / labelCount;
  const { toLonLat } = createScreenProjection({ ...axis, zoom: camera.zoom });
  const points = Array.from({ length: labelCount }, (_, index) =>
    toLonLat([0, (index + 0.5) * segmentPx - lengthPx / 2]),
  ).filter((point) => containsBbox(bbox, [...point, ...point]));

  const tiltDeg = Math.round(axis.bearingDeg - camera.bearingDeg + 720) % 180;
  const cos = Math.abs(Math.cos(tiltDeg * RADIANS_PER_DEGREE));
  const sin = Math.sin(tiltDeg * RADIANS_PER_DEGREE);

  const countCharacters = (roomPx: number): number =>
    Math.floor((roomPx - TEXT_PADDING_PX) / characterPx);
  return {
    plot,
    points,
    fontSize,
    horizontalCapacity: countCharacters(Math.min(widthPx / cos, segmentPx / sin)),
    axisCapacity: countCharacters(segmentPx),
    lineCapacity: Math.floor(
      Math.min(widthPx / sin, segmentPx / cos) / (fontSize * LINE_HEIGHT_EM),
    ),
    // Nearly upright plots all read upwards, whichever way they lean.
    axisRotationDeg: tiltDeg > 170 ? tiltDeg - 270 : tiltDeg - 90,
  };
}

/** Returns nothing where too little of the label would remain to tell plots apart. */
function shortenLabel(label: string, maxLength: number): string {
  return maxLength < Math.min(label.length, MIN_SHORTENED_LENGTH)
    ? ''
    : abbreviateLabel(label, maxLength);
}

/** MapLibre wraps only at spaces and hyphens, which labels seldom have. */
function splitIntoLines(text: string, maxLineLength: number): string[] {
  const lineCount = Math.ceil(text.length / maxLineLength);
  const lineLength = Math.ceil(text.length / lineCount);
  return Array.from({ length: lineCount }, (_, index) =>
    text.slice(index * lineLength, (index + 1) * lineLength),
  );
}

function toDrawableText(text: string): string {
  return text.normalize().replace(UNBUNDLED_CHARACTER, '?');
}

function layOutText(slot: LabelSlot, mark: string): { text: string; rotationDeg: number } {
  const label = toDrawableText(slot.plot.label);
  const lineLength = Math.max(MIN_WRAPPED_LINE_LENGTH, slot.horizontalCapacity);
  const stackedLines = [...splitIntoLines(label, lineLength), ...(mark ? [mark] : [])];
  const lines =
    stackedLines.length <= slot.lineCapacity ? stackedLines : [`${label} ${mark}`.trim()];
  if (lines.every((line) => line.length <= slot.horizontalCapacity)) {
    return { text: lines.join('\n'), rotationDeg: 0 };
  }
  const shortLabel = shortenLabel(label, slot.axisCapacity - (mark ? mark.length + 1 : 0));
  if (shortLabel)
    return { text: `${shortLabel} ${mark}`.trim(), rotationDeg: slot.axisRotationDeg };
  return { text: mark.length <= Math.max(1, slot.horizontalCapacity) ? mark : '', rotationDeg: 0 };
}

/** Returns a function that lists the slots of the plots in a window that are wide enough to label. */
export function createLabelSlotSelector(
  plotIndex: PlotIndex,
): (window: MapWindow, hasRoute: boolean) => LabelSlot[] {
  const axes = new Map<Plot, PlotAxis>();
  return (window, hasRoute) => {
    const { centre, zoom } = window.camera;
    const minWidthPx = hasRoute ? MIN_LABELLED_WIDTH_WITH_ROUTE_PX : MIN_LABELLED_WIDTH_PX;
    const minWidthM = minWidthPx * computeMetresPerPixel(centre[1], zoom);
    return plotIndex
      .findPlotsInBbox(window.bbox)
      .filter((plot) => plot.minWidthM >= minWidthM)
      .map((plot) => {
        const axis = axes.get(plot) ?? measurePlotAxis(plot);
        axes.set(plot, axis);
        return createLabelSlot(plot, axis, window);
      });
  };
}

export function createLabelFeatures(slots: LabelSlot[], getPlotFill: GetPlotFill): Feature[] {
  return slots.flatMap((slot) => {
    const layout = layOutText(slot, toDrawableText(getPlotFill(slot.plot)?.mark ?? ''));
    const properties = { ...layout, fontSize: slot.fontSize };
    return layout.text ? slot.points.map((point) => createPointFeature(point, properties)) : [];
  });
}
