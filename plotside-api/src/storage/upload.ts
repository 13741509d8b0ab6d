import { createHash } from 'node:crypto';
import { writeFile } from 'node:fs/promises';
import type { IncomingMessage } from 'node:http';
import { ContractError, quoteValue, type ErrorCode } from '@plotside/core';
import { createPayloadTooLargeError } from '../http/errors.ts';

export interface UploadFormat {
  name: string;
  contentType: string;
  /** The bytes with which every file of this format starts. */
  signature: Buffer;
  maxBytes: number;
  errorCode: ErrorCode;
}

export interface ReceivedFile {
  byteCount: number;
  sha256: string;
}

function validateHeaders({ headers }: IncomingMessage, format: UploadFormat): void {
  if (Number(headers['content-length']) > format.maxBytes)
    throw createPayloadTooLargeError(format.maxBytes);
  const contentType = headers['content-type'];
  if (!contentType?.toLowerCase().startsWith(format.contentType)) {
    const message = `Content-Type: Expected ${format.contentType} (value: ${quoteValue(contentType)})`;
    throw new ContractError(format.errorCode, message);
  }
}

/** Streams the body of `request` to `filePath`, and throws at the first chunk that is invalid. */
export async function receiveUpload(
  request: IncomingMessage,
  format: UploadFormat,
  filePath: string,
): Promise<ReceivedFile> {
  validateHeaders(request, format);
  const formatError = new ContractError(
    format.errorCode,
    `body: Not a file in the ${format.name} format`,
  );
  const hash = createHash('sha256');
  let byteCount = 0;

  async function* readChunks(): AsyncGenerator<Buffer> {
    // Destroying the request would close the socket before the error response is sent.
    const chunks: AsyncIterable<Buffer> = request.iterator({ destroyOnReturn: false });
    for await (const chunk of chunks) {
      const expectedBytes = format.signature.subarray(byteCount, byteCount + chunk.length);
      if (!expectedBytes.equals(chunk.subarray(0, expectedBytes.length))) throw formatError;
      byteCount += chunk.length;
      if (byteCount > format.maxBytes) throw createPayloadTooLargeError(format.maxBytes);
      hash.update(chunk);
      yield chunk;
    }
  }

  try {
    await writeFile(filePath, readChunks());
  } catch (error) {
    if (!request.readableAborted) throw error;
    throw new ContractError('malformed_request', `body: The upload ended after ${byteCount} bytes`);
  }
  if (byteCount <= format.signature.length) throw formatError;
  return { byteCount, sha256: hash.digest('hex') };
}
