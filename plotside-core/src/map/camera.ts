import type { LonLat, Plot } from '../contract/index.ts';
import {
  computeBbox,
  computePolygonCentre,
  getBboxCentre,
  getExteriorRing,
  measurePolygon,
  type PlotIndex,
} from '../geometry/index.ts';
import { computeZoom, createScreenProjection, type MapCamera, type MapFrame } from './viewport.ts';

/** Three 0.4 m plots across a phone need a little more than 24. */
export const MAX_MAP_ZOOM = 25;

const FOLLOW_PLOTS_ACROSS = 3;
const REVEAL_PLOTS_ACROSS = 6;
/** A zoom that the recorder chose is kept while it shows no more than this many plots across. */
const MAX_LEGIBLE_PLOTS_ACROSS = 12;
const NEARBY_PLOT_COUNT = 9;
const FIT_PADDING_PX = 12;
const MIN_OPEN_HEIGHT_PX = 80;
/** The central share of the uncovered area in which a revealed plot needs no camera move. */
const SAFE_AREA_RATIO = 0.7;
const MAX_SQUARE_ASPECT_RATIO = 1.1;

export interface CameraContext {
  plotIndex: PlotIndex;
  frame: MapFrame;
  /** Null before the map has first been positioned. */
  currentCamera: MapCamera | null;
}

export interface PlotAxis {
  centre: LonLat;
  /** Direction of the plot's long axis, in [0, 180). */
  bearingDeg: number;
  lengthM: number;
}

export function measurePlotAxis(plot: Plot): PlotAxis {
  const centre = computePolygonCentre(plot.polygon);
  const bearingDeg = measurePolygon(plot.polygon).longAxisBearingDeg;
  const metreScale = createScreenProjection({
    centre,
    zoom: computeZoom(centre[1], 1),
    bearingDeg,
  });
  const bbox = computeBbox(getExteriorRing(plot.polygon).map(metreScale.toScreenPoint));
  return { centre, bearingDeg, lengthM: bbox[3] - bbox[1] };
}

/** The plot of median width near `point`, so that slivers affect neither zoom nor bearing. */
function findMedianPlot(plotIndex: PlotIndex, point: LonLat): Plot | undefined {
  const plots = plotIndex
    .findNearestPlots(point, NEARBY_PLOT_COUNT)
    .sort((left, right) => left.minWidthM - right.minWidthM);
  return plots[plots.length >> 1];
}

/** Of the bearings that put the plot's long axis upright, returns the one nearest the current. */
function computeAlignedBearing(plot: Plot, currentCamera: MapCamera | null): number {
  const { bearingDeg, lengthM } = measurePlotAxis(plot);
  const periodDeg = lengthM <= plot.minWidthM * MAX_SQUARE_ASPECT_RATIO ? 90 : 180;
  const periodCount = Math.round(((currentCamera?.bearingDeg ?? 0) - bearingDeg) / periodDeg);
  return (bearingDeg + periodCount * periodDeg + 360) % 360;
}

/** The part of the map view that no control covers. `offsetY` is its centre's distance below the view's. */
function getOpenArea({ height, insetTop, insetBottom }: MapFrame): {
  height: number;
  offsetY: number;
} {
  return {
    height: Math.max(MIN_OPEN_HEIGHT_PX, height - insetTop - insetBottom),
    offsetY: (insetTop - insetBottom) / 2,
  };
}

/** Shifts `camera` so that its centre appears in the middle of the uncovered area. */
function centreInOpenArea(camera: MapCamera, frame: MapFrame): MapCamera {
  const limitedCamera = { ...camera, zoom: Math.min(camera.zoom, MAX_MAP_ZOOM) };
  const centre = createScreenProjection(limitedCamera).toLonLat([0, -getOpenArea(frame).offsetY]);
  return { ...limitedCamera, centre };
}

function computeZoomAcross(plot: Plot, plotsAcross: number, frame: MapFrame): number {
  const latitude = computePolygonCentre(plot.polygon)[1];
  return computeZoom(latitude, (plot.minWidthM * plotsAcross) / frame.width);
}

/** Centres `point` with the plots' long axis upright and `plotsAcross` plot widths in view. */
export function computeFollowCamera(
  { plotIndex, frame, currentCamera }: CameraContext,
  point: LonLat,
  plotsAcross: number = FOLLOW_PLOTS_ACROSS,
): MapCamera | null {
  const plot = findMedianPlot(plotIndex, point);
  if (!plot) return null;
  const zoom = computeZoomAcross(plot, plotsAcross, frame);
  const bearingDeg = computeAlignedBearing(plot, currentCamera);
  return centreInOpenArea({ centre: point, zoom, bearingDeg }, frame);
}

/** Fits `plots` into the uncovered area, no closer than follow-me. Null if there are none. */
export function computeFitCamera(context: CameraContext, plots: readonly Plot[]): MapCamera | null {
  const middlePlot = plots[plots.length >> 1];
  const closest =
    middlePlot && computeFollowCamera(context, computePolygonCentre(middlePlot.polygon));
  if (!closest) return null;

  const { frame } = context;
  const { toScreenPoint, toLonLat } = createScreenProjection(closest);
  const bbox = computeBbox(
    plots.flatMap((plot) => getExteriorRing(plot.polygon).map(toScreenPoint)),
  );
  const scale = Math.min(
    1,
    (frame.width - 2 * FIT_PADDING_PX) / (bbox[2] - bbox[0]),
    (getOpenArea(frame).height - 2 * FIT_PADDING_PX) / (bbox[3] - bbox[1]),
  );
  const centre = toLonLat(getBboxCentre(bbox));
  return centreInOpenArea({ ...closest, centre, zoom: closest.zoom + Math.log2(scale) }, frame);
}

/** Brings `plot` into view at a legible size. Returns null if it is there already. */
export function computeRevealCamera(context: CameraContext, plot: Plot): MapCamera | null {
  const { plotIndex, frame, currentCamera } = context;
  const centre = computePolygonCentre(plot.polygon);
  const medianPlot = findMedianPlot(plotIndex, centre) ?? plot;
  const minZoom = computeZoomAcross(medianPlot, MAX_LEGIBLE_PLOTS_ACROSS, frame);
  if (!currentCamera || currentCamera.zoom < minZoom) {
    return computeFollowCamera(context, centre, REVEAL_PLOTS_ACROSS);
  }

  const openArea = getOpenArea(frame);
  const [x, y] = createScreenProjection(currentCamera).toScreenPoint(centre);
  const isInSafeArea =
    Math.abs(x) <= (frame.width * SAFE_AREA_RATIO) / 2 &&
    Math.abs(y - openArea.offsetY) <= (openArea.height * SAFE_AREA_RATIO) / 2;
  return isInSafeArea ? null : centreInOpenArea({ ...currentCamera, centre }, frame);
}
