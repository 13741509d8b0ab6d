export * from './failure.ts';
export * from './retry.ts';
