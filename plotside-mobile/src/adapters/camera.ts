import type { PermissionProvider } from './permission';

export interface Camera extends PermissionProvider {
  /** Opens the system camera. Returns the URI of a temporary file, or null if it is cancelled. */
  takePhoto(): Promise<string | null>;
  /** Returns the photo of a `takePhoto` call during which the system killed the app, if any. */
  getPendingPhoto(): Promise<string | null>;
}
