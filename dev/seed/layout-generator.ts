import {
  createLocalProjection,
  RADIANS_PER_DEGREE,
  type LonLat,
  type Plot,
  type Polygon,
} from '@plotside/core';

/** Rows and ranges count from 1. A range is a line of plots that lie side by side. */
export interface GridCell {
  row: number;
  range: number;
}

export interface LayoutOptions {
  /** The outer corner of row 1, range 1. */
  origin?: LonLat;
  rowCount: number;
  rangeCount: number;
  plotWidthM: number;
  plotLengthM: number;
  /** Distance between neighbouring plots of one range. */
  rowGapM?: number;
  /** Distance between neighbouring ranges. */
  alleyWidthM?: number;
  /** Bearing in which ranges ascend, clockwise from north. Rows ascend to the right of it. */
  rotationDeg?: number;
  /** Whether the cell has no plot. */
  isGap?: (cell: GridCell) => boolean;
  /** Defaults to the range followed by the zero-padded row: 101, 102, … 201. */
  formatLabel?: (cell: GridCell) => string;
  /** Further columns, such as `treatment` and `block`. */
  getProperties?: (cell: GridCell) => Plot['attributes'];
}

export interface LayoutFeature {
  type: 'Feature';
  geometry: Polygon;
  properties: GridCell & { label: string } & Plot['attributes'];
}

export type GeneratedLayout = { type: 'FeatureCollection'; features: LayoutFeature[] };

/** Metres from the origin: in the direction of ascending rows, and of ascending ranges. */
export type FieldPoint = [acrossM: number, alongM: number];

export interface FieldFrame {
  rowPitchM: number;
  rangePitchM: number;
  toLonLat(point: FieldPoint): LonLat;
  toFieldPoint(point: LonLat): FieldPoint;
}

const DEFAULT_ORIGIN: LonLat = [0.0962, 52.2431];

/** Creates the transformation between a layout's own axes and WGS84. */
export function createFieldFrame({
  origin = DEFAULT_ORIGIN,
  plotWidthM,
  plotLengthM,
  rowGapM = 0,
  alleyWidthM = 0,
  rotationDeg = 0,
}: LayoutOptions): FieldFrame {
  const { projectPoint, unprojectPoint } = createLocalProjection(origin);
  const sine = Math.sin(rotationDeg * RADIANS_PER_DEGREE);
  const cosine = Math.cos(rotationDeg * RADIANS_PER_DEGREE);
  return {
    rowPitchM: plotWidthM + rowGapM,
    rangePitchM: plotLengthM + alleyWidthM,
    toLonLat: ([acrossM, alongM]) =>
      unprojectPoint([acrossM * cosine + alongM * sine, alongM * cosine - acrossM * sine]),
    toFieldPoint(point) {
      const [eastM, northM] = projectPoint(point);
      return [eastM * cosine - northM * sine, eastM * sine + northM * cosine];
    },
  };
}

/** Generates a grid of rectangular plots as the `layout` of `PUT /admin/trials/{id}`. */
export function generateLayout(options: LayoutOptions): GeneratedLayout {
  const { rowCount, rangeCount, plotWidthM, plotLengthM, isGap, getProperties } = options;
  const rowDigitCount = Math.max(2, String(rowCount).length);
  const formatLabel =
    options.formatLabel ?? (({ row, range }) => range + String(row).padStart(rowDigitCount, '0'));
  const frame = createFieldFrame(options);

  const features: LayoutFeature[] = [];
  for (let range = 1; range <= rangeCount; range++) {
    for (let row = 1; row <= rowCount; row++) {
      const cell = { row, range };
      if (isGap?.(cell)) continue;
      const acrossM = (row - 1) * frame.rowPitchM;
      const alongM = (range - 1) * frame.rangePitchM;
      const ring: FieldPoint[] = [
        [acrossM, alongM],
        [acrossM + plotWidthM, alongM],
        [acrossM + plotWidthM, alongM + plotLengthM],
        [acrossM, alongM + plotLengthM],
        [acrossM, alongM],
      ];
      features.push({
        type: 'Feature',
        geometry: { type: 'Polygon', coordinates: [ring.map(frame.toLonLat)] },
        properties: { label: formatLabel(cell), ...cell, ...getProperties?.(cell) },
      });
    }
  }
  return { type: 'FeatureCollection', features };
}
