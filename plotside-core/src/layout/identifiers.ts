import { parse as parseUuid, v5 as createNameUuid } from 'uuid';
import type { Plot } from '../contract/index.ts';
import { packPlotBboxes } from '../geometry/index.ts';

/** Stored entries refer to ids derived from this namespace, so it can never change. */
const ID_NAMESPACE = parseUuid('6d1f0b52-7c3e-4a89-9b41-e52a8c07d3f6');

function deriveId(...parts: string[]): string {
  return createNameUuid(JSON.stringify(parts), ID_NAMESPACE);
}

export function derivePlotId(trialId: string, label: string): string {
  return deriveId('plot', trialId, label);
}

export function deriveProtocolId(trialId: string): string {
  return deriveId('protocol', trialId);
}

/** A hash chain: a counter would repeat for other geometry after a restore from backup. */
export function deriveLayoutVersion(plots: readonly Plot[], previousVersion = ''): string {
  const bboxes = packPlotBboxes(plots);
  return createNameUuid(new Uint8Array(bboxes.buffer), deriveId('layout', previousVersion));
}
