export * from './accuracy.ts';
export * from './cached-fix.ts';
export * from './fix-quality.ts';
export * from './fix.ts';
export * from './nmea-decoder.ts';
export { computeNmeaChecksum } from './nmea-framer.ts';
export * from './position-check.ts';
export * from './source-selection.ts';
export * from './wrong-plot-guard.ts';
