import type { LonLat, Plot } from '@plotside/core';

type PlotTuple = [
  id: string,
  label: string,
  row: number,
  range: number,
  treatment: string | null,
  minWidthM: number,
  attributes: Plot['attributes'],
  archived: boolean,
  ringLengths: number[],
];

export interface EncodedLayout {
  /** A JSON array of `PlotTuple`. */
  plots: string;
  /** Longitude and latitude of every vertex, as 64-bit floats, which need no parsing. */
  coordinates: Uint8Array;
}

export function encodeLayout(plots: readonly Plot[]): EncodedLayout {
  const coordinates: number[] = [];
  const encodeRing = (ring: LonLat[]): number => {
    for (const point of ring) coordinates.push(point[0], point[1]);
    return ring.length;
  };
  const tuples = plots.map((plot): PlotTuple => [
    plot.id,
    plot.label,
    plot.row,
    plot.range,
    plot.treatment ?? null,
    plot.minWidthM,
    plot.attributes,
    plot.archived,
    plot.polygon.coordinates.map(encodeRing),
  ]);
  return {
    plots: JSON.stringify(tuples),
    coordinates: new Uint8Array(new Float64Array(coordinates).buffer),
  };
}

export function decodeLayout(trialId: string, layout: EncodedLayout): Plot[] {
  // The copy aligns the bytes to 8, as Float64Array requires.
  const coordinates = new Float64Array(new Uint8Array(layout.coordinates).buffer);
  let offset = 0;
  const decodeRing = (length: number): LonLat[] => {
    const ring: LonLat[] = [];
    while (ring.length < length) ring.push([coordinates[offset++]!, coordinates[offset++]!]);
    return ring;
  };
  const tuples: PlotTuple[] = JSON.parse(layout.plots);
  // Indexed access: without a JIT, destructuring allocates an iterator for each plot.
  return tuples.map((tuple) => ({
    id: tuple[0],
    trialId,
    label: tuple[1],
    row: tuple[2],
    range: tuple[3],
    treatment: tuple[4] ?? undefined,
    minWidthM: tuple[5],
    attributes: tuple[6],
    archived: tuple[7],
    polygon: { type: 'Polygon', coordinates: tuple[8].map(decodeRing) },
  }));
}
