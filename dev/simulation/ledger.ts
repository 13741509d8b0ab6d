import assert from 'node:assert/strict';
import { revisionSchema, type BatchResponse, type Revision } from '@plotside/core';
import type { BackendResponse } from '../backend/route.ts';
import type { HeadlessRequest } from '../headless/network.ts';
import type { HeadlessPhone } from '../headless/phone.ts';

/** What recorders were told and what the server answered, kept outside the code under test. */
export interface Ledger {
  /** By content key. `phones` has several members if they confirmed the same change. */
  confirmedSaves: Map<string, { revision: Revision; phones: Set<HeadlessPhone> }>;
  /** What the camera took, where and for whom, by entry id. */
  photos: Map<string, { bytes: Uint8Array; plotIds: string[]; recorderId: string }>;
  /** Each revision that the server answered as stored, by content key. */
  storedRevisions: Map<string, Revision>;
  /** Per entry, the saves that the app's death left neither confirmed nor rejected. */
  unsettledCounts: Map<string, number>;
  recordAttempt(phone: HeadlessPhone, entryId: string): void;
  recordSettlement(entryId: string): void;
  recordConfirmation(phone: HeadlessPhone, revision: Revision): void;
  recordExchange(request: HeadlessRequest, response: BackendResponse): void;
  assertStored(revision: Revision): void;
  assertSentCount(phone: HeadlessPhone, sentCount: number): void;
}

/** Every field but the revision number, which a phone changes after an identity collision. */
export function getContentKey(revision: Revision): string {
  return JSON.stringify({ ...revisionSchema.parse(revision), revision: undefined });
}

export function createLedger(): Ledger {
  const confirmedSaves: Ledger['confirmedSaves'] = new Map();
  const unsettledCounts = new Map<string, number>();
  const storedRevisions = new Map<string, Revision>();
  const storedEntryIds = new Set<string>();
  /** Per entry, the content key or else entry id that must be stored before it counts as sent. */
  const requiredKeys = new Map<HeadlessPhone, Map<string, string>>();

  return {
    confirmedSaves,
    photos: new Map(),
    storedRevisions,
    unsettledCounts,
    recordAttempt: (phone, entryId) => {
      const keys = requiredKeys.get(phone) ?? new Map<string, string>();
      requiredKeys.set(phone, keys.set(entryId, keys.get(entryId) ?? entryId));
      unsettledCounts.set(entryId, (unsettledCounts.get(entryId) ?? 0) + 1);
    },
    recordSettlement: (entryId) => {
      unsettledCounts.set(entryId, unsettledCounts.get(entryId)! - 1);
    },
    recordConfirmation: (phone, revision) => {
      const key = getContentKey(revision);
      requiredKeys.get(phone)!.set(revision.id, key);
      const phones = confirmedSaves.get(key)?.phones ?? new Set();
      confirmedSaves.set(key, { revision, phones: phones.add(phone) });
    },
    recordExchange: ({ url, body }, response) => {
      if (!url.startsWith('/entries') || response.status >= 300) return;
      const payload = JSON.parse(body as string);
      const { results } = response.body as Partial<BatchResponse>;
      const revisions: Revision[] = results ? payload.entries : [payload];
      revisions.forEach((revision, index) => {
        if (results?.[index]!.status === 'rejected') return;
        storedRevisions.set(getContentKey(revision), revision);
        storedEntryIds.add(revision.id);
      });
    },
    assertStored: (revision) =>
      assert(
        storedRevisions.has(getContentKey(revision)),
        `Entry ${revision.id} is shown as sent before the server stored it`,
      ),
    assertSentCount: (phone, sentCount) => {
      const keys = [...(requiredKeys.get(phone)?.values() ?? [])];
      const storedCount = keys.filter(
        (key) => storedRevisions.has(key) || storedEntryIds.has(key),
      ).length;
      assert(
        sentCount <= storedCount,
        `sentCount is ${sentCount}, but the server has stored ${storedCount} entries`,
      );
    },
  };
}
