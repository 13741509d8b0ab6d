export * from './camera.ts';
export * from './target.ts';
export * from './viewport.ts';
