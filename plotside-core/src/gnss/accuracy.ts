/** Relative error of a 32-bit float, in which Android reports accuracy. */
const FLOAT32_EPSILON = 2 ** -23;

function roundUp(value: number, stepsPerUnit: number): number {
  return Math.ceil(value * stepsPerUnit * (1 - FLOAT32_EPSILON)) / stepsPerUnit;
}

/** Formats `accuracyM` rounded up: to 0.01 m below 1 m, and to 0.1 m from there. */
export function formatAccuracy(accuracyM: number): string {
  const fineAccuracyM = roundUp(accuracyM, 100);
  const text = fineAccuracyM < 1 ? fineAccuracyM.toFixed(2) : roundUp(accuracyM, 10).toFixed(1);
  return `±${text} m`;
}
