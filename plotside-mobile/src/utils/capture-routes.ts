import type { EntryKind } from '@plotside/core';
import { router } from 'expo-router';

/** A new entry on `plotId` or else on the map's target; or a draft or one's own entry, by id. */
export type CaptureLink = { kind: EntryKind; plotId?: string } | { entryId: string };

export function openCapture(trialId: string, link: CaptureLink): void {
  router.navigate(
    { pathname: '/trials/[trialId]/capture', params: { trialId, ...link } },
    { withAnchor: true },
  );
}
