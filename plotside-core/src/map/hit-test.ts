import type { LonLat, Plot } from '../contract/index.ts';
import { computeDistanceM, computePolygonCentre, type PlotIndex } from '../geometry/index.ts';
import { createScreenProjection } from './viewport.ts';

/** A touch is tested at its own point, then on rings of these radii, in px. */
const TOUCH_RADII_PX = [0, 4, 8];
const RING_ANGLES_RAD = Array.from({ length: 8 }, (_, index) => (index * Math.PI) / 4);

/** The plot at or just beside `point`. Where plots overlap, the one whose centre is nearest. */
export function findTouchedPlot(plotIndex: PlotIndex, point: LonLat, zoom: number): Plot | null {
  const { toLonLat } = createScreenProjection({ centre: point, zoom, bearingDeg: 0 });
  const measureDistanceM = (plot: Plot): number =>
    computeDistanceM(point, computePolygonCentre(plot.polygon));
  for (const radius of TOUCH_RADII_PX) {
    const [plot] = RING_ANGLES_RAD.flatMap((angle) =>
      plotIndex.findPlotsAt(toLonLat([radius * Math.cos(angle), radius * Math.sin(angle)])),
    ).sort((left, right) => measureDistanceM(left) - measureDistanceM(right));
    if (plot) return plot;
  }
  return null;
}
