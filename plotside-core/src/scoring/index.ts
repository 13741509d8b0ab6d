export * from './plot-summary.ts';
export * from './rounds.ts';
export * from './walking-order.ts';
