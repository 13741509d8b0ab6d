import type { Bbox, LonLat } from '../contract/index.ts';
import { computeBbox, createLocalProjection, RADIANS_PER_DEGREE } from '../geometry/index.ts';

/** The equator's length divided by the 512 px that the world spans at MapLibre's zoom 0. */
const ZOOM_ZERO_METRES_PER_PIXEL = 40_075_016.686 / 512;

export interface MapCamera {
  /** The point at the centre of the whole map view, insets included. */
  centre: LonLat;
  zoom: number;
  /** The direction that points up the screen, clockwise from north. */
  bearingDeg: number;
}

/** The size of the map view, and the heights that controls cover at its top and bottom, in px. */
export interface MapFrame {
  width: number;
  height: number;
  insetTop: number;
  insetBottom: number;
}

/** Offset from the centre of the map view. */
export type ScreenPoint = [rightPx: number, downPx: number];

export interface ScreenProjection {
  toScreenPoint: (point: LonLat) => ScreenPoint;
  toLonLat: (point: ScreenPoint) => LonLat;
}

export function computeMetresPerPixel(latitude: number, zoom: number): number {
  return (ZOOM_ZERO_METRES_PER_PIXEL * Math.cos(latitude * RADIANS_PER_DEGREE)) / 2 ** zoom;
}

export function computeZoom(latitude: number, metresPerPixel: number): number {
  return Math.log2(computeMetresPerPixel(latitude, 0) / metresPerPixel);
}

export function createScreenProjection({ centre, zoom, bearingDeg }: MapCamera): ScreenProjection {
  const { projectPoint, unprojectPoint } = createLocalProjection(centre);
  const metresPerPixel = computeMetresPerPixel(centre[1], zoom);
  const sin = Math.sin(bearingDeg * RADIANS_PER_DEGREE);
  const cos = Math.cos(bearingDeg * RADIANS_PER_DEGREE);
  // Rotating and then flipping the vertical axis is a reflection, which is its own inverse.
  const reflectPoint = (point: [number, number], scale: number): [number, number] => [
    (point[0] * cos - point[1] * sin) * scale,
    -(point[0] * sin + point[1] * cos) * scale,
  ];
  return {
    toScreenPoint: (point) => reflectPoint(projectPoint(point), 1 / metresPerPixel),
    toLonLat: (point) => unprojectPoint(reflectPoint(point, metresPerPixel)),
  };
}

/** The bounding box of the map view, extended by `marginPx` on each side. */
export function computeViewBbox(camera: MapCamera, frame: MapFrame, marginPx: number): Bbox {
  const { toLonLat } = createScreenProjection(camera);
  const right = frame.width / 2 + marginPx;
  const bottom = frame.height / 2 + marginPx;
  return computeBbox(
    [-right, right].flatMap((x) => [toLonLat([x, -bottom]), toLonLat([x, bottom])]),
  );
}
