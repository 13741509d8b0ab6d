import type { Unsubscribe } from '../types/subscription';
import type { PermissionProvider, PermissionStatus } from './permission';

export interface LocationPermissionStatus extends PermissionStatus {
  /** False when the user granted approximate location only. */
  isPrecise: boolean;
}

/** A fix as the system reports it. The first one may come from the system's cache. */
export interface LocationUpdate {
  lat: number;
  lon: number;
  accuracyM: number | null;
  /** Wall-clock time of the fix. */
  timestampMs: number;
}

/** The phone's own GPS, in the foreground only. */
export interface LocationProvider extends PermissionProvider<LocationPermissionStatus> {
  /** Whether the system's location switch is on. */
  isServiceEnabled(): Promise<boolean>;
  watchPosition(listener: (update: LocationUpdate) => void): Promise<Unsubscribe>;
}
