export * from './distance.ts';
export * from './plot-index.ts';
export * from './polygon.ts';
export * from './projection.ts';
export * from './proposal.ts';
export * from './width.ts';
