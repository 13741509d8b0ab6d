export * from './collections.ts';
export * from './contract/index.ts';
export * from './entries/index.ts';
export * from './geometry/index.ts';
export * from './gnss/index.ts';
export * from './scoring/index.ts';
export * from './sync/index.ts';
export * from './tiles/index.ts';
