import { open } from 'node:fs/promises';
import type { IncomingMessage } from 'node:http';
import { Injectable, StreamableFile } from '@nestjs/common';
import {
  ContractError,
  createNotFoundError,
  MAX_MEDIA_BYTES,
  quoteValue,
  type MediaResponse,
} from '@plotside/core';
import { and, eq } from 'drizzle-orm';
import { Database } from '../database/database.ts';
import { media } from '../database/schema/index.ts';
import { FileStorage } from '../storage/file-storage.ts';
import { receiveUpload, type UploadFormat } from '../storage/upload.ts';

export const JPEG_FORMAT: UploadFormat = {
  name: 'JPEG',
  contentType: 'image/jpeg',
  signature: Buffer.from([0xff, 0xd8, 0xff]),
  maxBytes: MAX_MEDIA_BYTES,
  errorCode: 'invalid_media',
};

@Injectable()
export class MediaService {
  constructor(
    private readonly database: Database,
    private readonly storage: FileStorage,
  ) {}

  /** The file is durable before its row exists, so a row never refers to a missing file. */
  storeMedia(orgId: string, id: string, request: IncomingMessage): Promise<MediaResponse> {
    return this.storage.useTemporaryPath(async (temporaryPath) => {
      const { byteCount, sha256 } = await receiveUpload(request, JPEG_FORMAT, temporaryPath);
      // With the hash in the key, an upload of other bytes cannot overwrite the stored file.
      const remoteKey = `media/${orgId}/${id}-${sha256}.jpg`;
      await this.storage.commitFile(temporaryPath, remoteKey);
      await this.database.orm
        .insert(media)
        .values({ orgId, id, bytes: byteCount, remoteKey })
        .onConflictDoNothing();
      const stored = await this.getMedia(orgId, id);
      if (stored.remoteKey === remoteKey) return stored;
      await this.storage.deleteFile(remoteKey);
      const message = `id: Already stored with other bytes (value: ${quoteValue(id)})`;
      throw new ContractError('media_conflict', message);
    });
  }

  async openMedia(orgId: string, id: string): Promise<StreamableFile> {
    const { remoteKey, bytes } = await this.getMedia(orgId, id);
    const file = await open(this.storage.getPath(remoteKey));
    return new StreamableFile(file.createReadStream(), {
      type: JPEG_FORMAT.contentType,
      length: bytes,
    });
  }

  private async getMedia(orgId: string, id: string): Promise<MediaResponse> {
    const [row] = await this.database.orm
      .select({ id: media.id, bytes: media.bytes, remoteKey: media.remoteKey })
      .from(media)
      .where(and(eq(media.orgId, orgId), eq(media.id, id)));
    if (!row) throw createNotFoundError('id', 'media', id);
    return row;
  }
}
