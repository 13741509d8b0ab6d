import { createNoise2D } from 'simplex-noise';
import { createFieldFrame, type LayoutOptions } from './layout-generator.ts';
import { createSeededRandom } from './random.ts';

export type Rgb = [red: number, green: number, blue: number];

const DRY_SOIL: Rgb = [158, 137, 108];
const MOIST_SOIL: Rgb = [116, 96, 74];
const WEAK_CROP: Rgb = [142, 156, 78];
const VIGOROUS_CROP: Rgb = [48, 98, 52];
const GRASS: Rgb = [116, 136, 76];
const HEDGE: Rgb = [38, 66, 38];

const HEADLAND_WIDTH_M = 5;
const MARGIN_WIDTH_M = 4;
const HEDGE_DISTANCE_M = 22;
const DRILL_SPACING_M = 0.3;
const TRAMLINE_SPACING_M = 24;
const HALF_TRACK_GAUGE_M = 0.9;
const HALF_TYRE_WIDTH_M = 0.3;

function clampFraction(value: number): number {
  return Math.min(1, Math.max(0, value));
}

function mixColours(from: Rgb, to: Rgb, weight: number): Rgb {
  const fraction = clampFraction(weight);
  return [
    from[0] + (to[0] - from[0]) * fraction,
    from[1] + (to[1] - from[1]) * fraction,
    from[2] + (to[2] - from[2]) * fraction,
  ];
}

/** From 0 to 1, at `offsetM` from the centre line of a vehicle's path. */
function getWheelMarkIntensity(offsetM: number): number {
  return clampFraction(1.4 - Math.abs(Math.abs(offsetM) - HALF_TRACK_GAUGE_M) / HALF_TYRE_WIDTH_M);
}

/**
 * Creates the colour function of a trial seen from above: crop in the plots, then a bare headland,
 * a grass margin, and a commercial crop with tramlines and a hedge.
 */
export function createAerialScene(layout: LayoutOptions): (acrossM: number, alongM: number) => Rgb {
  const { rowCount, rangeCount, plotWidthM, plotLengthM, isGap } = layout;
  const { rowPitchM, rangePitchM } = createFieldFrame(layout);
  const widthM = (rowCount - 1) * rowPitchM + plotWidthM;
  const lengthM = (rangeCount - 1) * rangePitchM + plotLengthM;
  const getRandom = createSeededRandom(rowCount * rangeCount);
  const getNoise = createNoise2D(getRandom);
  const plotVigours = Array.from({ length: rowCount * rangeCount }, getRandom);

  return (acrossM, alongM) => {
    const coarseNoise = getNoise(acrossM / 31, alongM / 43);
    const mediumNoise = getNoise(acrossM / 1.7, alongM / 3.1);
    const fineNoise = getNoise(acrossM * 7, alongM * 6);
    const texture = 0.2 * coarseNoise + 0.1 * mediumNoise + 0.24 * fineNoise;
    const soil = mixColours(DRY_SOIL, MOIST_SOIL, 0.45 + texture);
    const canopyCover = 0.92 + 0.08 * Math.cos((2 * Math.PI * acrossM) / DRILL_SPACING_M);
    const distanceM = Math.max(-acrossM, acrossM - widthM, -alongM, alongM - lengthM);

    if (distanceM < 0) {
      const rowIndex = Math.floor(acrossM / rowPitchM);
      const rangeIndex = Math.floor(alongM / rangePitchM);
      if (isGap?.({ row: rowIndex + 1, range: rangeIndex + 1 })) return soil;
      const plotAcrossM = acrossM - rowIndex * rowPitchM;
      const plotAlongM = alongM - rangeIndex * rangePitchM;
      const insetM = Math.min(
        plotAcrossM,
        plotWidthM - plotAcrossM,
        plotAlongM,
        plotLengthM - plotAlongM,
      );
      const vigour = 0.15 + 0.75 * plotVigours[rangeIndex * rowCount + rowIndex]!;
      const crop = mixColours(WEAK_CROP, VIGOROUS_CROP, vigour + texture);
      return mixColours(soil, crop, canopyCover * clampFraction(insetM * 9 + 0.6 * fineNoise));
    }
    if (distanceM < HEADLAND_WIDTH_M + 0.2 * (mediumNoise + fineNoise)) {
      const wheelMark = getWheelMarkIntensity(distanceM - HEADLAND_WIDTH_M / 2 + 0.3 * coarseNoise);
      return mixColours(soil, MOIST_SOIL, wheelMark * (0.5 + 0.3 * mediumNoise));
    }

    const hedgeOffsetM = Math.abs(acrossM + HEDGE_DISTANCE_M + alongM / 14);
    if (hedgeOffsetM < 2 + 0.7 * coarseNoise + 0.5 * mediumNoise + 0.2 * fineNoise) {
      return mixColours(HEDGE, GRASS, 0.2 + 0.2 * getNoise(acrossM, alongM) + 0.15 * fineNoise);
    }
    if (Math.min(distanceM - HEADLAND_WIDTH_M, hedgeOffsetM) < MARGIN_WIDTH_M + 2 * texture) {
      return mixColours(GRASS, DRY_SOIL, 0.25 + 1.3 * texture);
    }
    const tramlineOffsetM = acrossM - Math.round(acrossM / TRAMLINE_SPACING_M) * TRAMLINE_SPACING_M;
    const crop = mixColours(WEAK_CROP, VIGOROUS_CROP, 0.6 + texture);
    return mixColours(soil, crop, canopyCover - 0.7 * getWheelMarkIntensity(tramlineOffsetM));
  };
}
