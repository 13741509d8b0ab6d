export * from './accuracy.ts';
export * from './fix.ts';
