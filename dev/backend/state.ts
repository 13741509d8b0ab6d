import type {
  DeviceSummary,
  Member,
  Revision,
  RevisionReferences,
  SampleStatus,
  SampleStatusResponse,
  TrialDetail,
} from '@plotside/core';

export interface StoredDevice extends DeviceSummary {
  code: string;
  expiresAtMs: number;
  enrolmentSecret: string;
  token: string;
  isTokenUsed: boolean;
  /** The enrolment that approval by the same organisation retires. */
  previousDeviceId?: string;
  orgId?: string;
}

export interface StoredEntry {
  revisions: Revision[];
  current: Revision;
  /** Set by the office; overrides the status in the revisions. */
  sampleStatus?: SampleStatus;
}

export type EntryChange = { revision: Revision } | { sampleStatus: SampleStatusResponse };

export interface StoredTile {
  contentType: string;
  bytes: Uint8Array;
}

export interface StoredTrial extends TrialDetail {
  references: NonNullable<RevisionReferences['trial']>;
  /** The organisation's `trialSequence` at the trial's last change. */
  sequence: number;
  /** In commit order. A cursor is an index into this list. */
  entryChanges: EntryChange[];
  /** By `z/x/y`. */
  tiles: Map<string, StoredTile>;
}

export interface StoredOrganisation {
  id: string;
  name: string;
  apiKey: string;
  trialSequence: number;
  members: Map<string, Member>;
  trials: Map<string, StoredTrial>;
  entries: Map<string, StoredEntry>;
  media: Map<string, Uint8Array>;
}

/** Holds only values that `structuredClone` copies, because a snapshot is such a copy. */
export interface BackendState {
  serverEpoch: string;
  organisations: Map<string, StoredOrganisation>;
  devices: StoredDevice[];
}
