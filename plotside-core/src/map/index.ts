export * from './camera.ts';
export * from './hit-test.ts';
export * from './target.ts';
export * from './viewport.ts';
