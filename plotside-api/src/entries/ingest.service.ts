import { Injectable } from '@nestjs/common';
import {
  ContractError,
  createRejectedResult,
  parseInput,
  revisionSchema,
  type BatchResult,
  type Revision,
  type RevisionIdentity,
} from '@plotside/core';
import { z } from 'zod';
import type { DevicePrincipal } from '../auth/principal.ts';
import type { Upload } from './append-plan.ts';
import { RevisionStore } from './revision-store.ts';

/** Compiled here and not in core, because the phone's JavaScript engine has no JIT compiler. */
export const compiledRevisionSchema = z.compile(revisionSchema, { strict: true });

function getIdentity({ id, revision, revisedAt }: Revision): RevisionIdentity {
  return { id, revision, revisedAt };
}

@Injectable()
export class IngestService {
  constructor(private readonly store: RevisionStore) {}

  async storeRevision(
    { orgId, deviceId }: DevicePrincipal,
    revision: Revision,
  ): Promise<RevisionIdentity> {
    const upload = { deviceId, revision };
    const rejections = await this.store.appendRevisions({ orgId, trialId: revision.trialId }, [
      upload,
    ]);
    const error = rejections.get(upload);
    if (error) throw error;
    return getIdentity(revision);
  }

  /** Returns one result per item, in order. An invalid item rejects only itself. */
  async storeBatch({ orgId, deviceId }: DevicePrincipal, items: unknown[]): Promise<BatchResult[]> {
    const results = new Array<BatchResult>(items.length);
    const uploadsByTrialId = new Map<string, (Upload & { index: number })[]>();
    items.forEach((item, index) => {
      try {
        const revision = parseInput(compiledRevisionSchema, item, 'entry');
        const uploads = uploadsByTrialId.get(revision.trialId) ?? [];
        uploads.push({ deviceId, revision, index });
        uploadsByTrialId.set(revision.trialId, uploads);
      } catch (error) {
        if (!(error instanceof ContractError)) throw error;
        results[index] = createRejectedResult(item, error);
      }
    });
    for (const [trialId, uploads] of uploadsByTrialId) {
      const rejections = await this.store.appendRevisions({ orgId, trialId }, uploads);
      for (const upload of uploads) {
        const error = rejections.get(upload);
        results[upload.index] = error
          ? createRejectedResult(upload.revision, error)
          : { ...getIdentity(upload.revision), status: 'stored' };
      }
    }
    return results;
  }
}
