/** Switches that apply to the phone's routes. The admin routes and the roster are unaffected. */
export interface Faults {
  /** Closes each connection without a response. */
  isOffline: boolean;
  /** Delay before each request is handled. */
  latencyMs: number;
  /** Refuses each uploaded revision and photo. */
  isRefusing: boolean;
}

export const NO_FAULTS: Faults = { isOffline: false, latencyMs: 0, isRefusing: false };

export interface OrganisationLogins {
  apiKey: string;
  /** The roster's sign-in. The stand-in backend has no roster. */
  adminEmail?: string;
  adminPassword?: string;
}

/** Response of `GET /dev/state`. `PUT /dev/faults` takes `Partial<Faults>` and returns `Faults`. */
export interface DevState extends OrganisationLogins {
  backendKind: 'stand-in' | 'api';
  /** Changes exactly when the backend's data is new. The browser namespaces its storage by it. */
  instanceId: string;
  rosterUrl?: string;
  faults: Faults;
}
