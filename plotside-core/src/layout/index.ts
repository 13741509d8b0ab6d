export { derivePlotId } from './identifiers.ts';
export * from './publication.ts';
