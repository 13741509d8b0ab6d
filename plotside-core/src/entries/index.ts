export * from './decimal.ts';
export * from './keypad.ts';
export * from './observation.ts';
export * from './range-flag.ts';
export * from './revisions.ts';
