export type ServiceErrorCode =
  | 'locked'
  | 'not-found'
  | 'not-owner'
  | 'invalid-input'
  | 'camera-failed'
  | 'photo-unavailable'
  | 'storage-full'
  | 'storage-failed';

/** SQLite's, Android's, iOS's and a browser's wording for a full disk. */
const STORAGE_FULL_PATTERN = /disk is full|ENOSPC|no space left|enough space|out of space|quota/i;

export class ServiceError extends Error {
  override readonly name = 'ServiceError';
  readonly code: ServiceErrorCode;

  constructor(code: ServiceErrorCode, message: string, cause?: unknown) {
    super(message, { cause });
    this.code = code;
  }
}

/** Maps any rejection of a service call to the code for which a screen has words. */
export function getServiceErrorCode(error: unknown): ServiceErrorCode {
  if (error instanceof ServiceError) return error.code;
  // A query error's own message holds the recorder's text, so only the root cause is matched.
  if (error instanceof Error && error.cause) return getServiceErrorCode(error.cause);
  return STORAGE_FULL_PATTERN.test(String(error)) ? 'storage-full' : 'storage-failed';
}
