export * from './basemap-style.ts';
export * from './offline-area.ts';
export * from './tile-range.ts';
