export interface FileTransfer {
  path: string;
  url: string;
  headers: Record<string, string>;
  signal: AbortSignal;
  onProgress(transferredBytes: number): void;
}

/** Files in the document directory. Each `path` is relative to it, because its location changes. */
export interface MediaFiles {
  /** Moves `sourceUri` to `path`, creating directories and replacing any file. Returns its size. */
  importFile(sourceUri: string, path: string): Promise<number>;
  /** Returns a URI that an image view can show, or null if there is no such file. */
  getFileUri(path: string): Promise<string | null>;
  /** Succeeds if there is no such file. */
  deleteFile(path: string): Promise<void>;
  getFreeBytes(): Promise<number>;
  /** PUTs the file. Resolves with any HTTP response; rejects on a network error or an abort. */
  uploadFile(transfer: FileTransfer): Promise<{ status: number; body: string }>;
  /** GETs `url` into `path`. Rejects, and leaves no file, unless a whole 2xx response arrives. */
  downloadFile(transfer: FileTransfer): Promise<void>;
}
