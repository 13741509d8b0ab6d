export * from './devices.ts';
export * from './entries.ts';
export * from './organisations.ts';
export * from './server.ts';
export * from './trials.ts';
