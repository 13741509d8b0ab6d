import type { Unsubscribe } from '../types/subscription';

export interface AppLifecycle {
  /** False while another app is in front or the screen is locked. */
  isForeground(): boolean;
  /** Calls `listener` on each state change; consecutive calls may carry the same value. */
  subscribe(listener: (isForeground: boolean) => void): Unsubscribe;
  /** Opens this app's page in the system settings. */
  openSettings(): Promise<void>;
}
