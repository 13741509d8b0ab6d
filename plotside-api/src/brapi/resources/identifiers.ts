import type { TrialRow } from '../../trials/trial-queries.ts';

const SEPARATOR = ':';

/** Every part but the last is a UUID, so the result is unambiguous. */
export function joinDbId(...parts: string[]): string {
  return parts.join(SEPARATOR);
}

/** Returns `partCount` parts. An absent part is empty, and the last holds any further separators. */
export function splitDbId(dbId: string, partCount: number): string[] {
  const parts = dbId.split(SEPARATOR);
  return Array.from({ length: partCount }, (_, index) =>
    index < partCount - 1 ? (parts[index] ?? '') : parts.slice(index).join(SEPARATOR),
  );
}

/** Two trials can use one trait id for different units, so the protocol is part of the id. */
export function getVariableDbId(trial: TrialRow, traitId: string): string {
  return joinDbId(trial.protocolId, traitId);
}
