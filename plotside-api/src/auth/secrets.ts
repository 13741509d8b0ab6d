import { createHmac, hash, randomBytes } from 'node:crypto';

/** The prefix selects the table to search, and lets secret scanners recognise a leaked value. */
export const SECRET_PREFIXES = {
  apiKey: 'psk_',
  deviceToken: 'psd_',
  enrolmentSecret: 'pse_',
  sessionToken: 'pss_',
} as const;

export function generateSecret(kind: keyof typeof SECRET_PREFIXES): string {
  return SECRET_PREFIXES[kind] + randomBytes(32).toString('base64url');
}

/** A fast hash is sufficient, because every secret has 256 random bits. */
export function hashSecret(secret: string): string {
  return hash('sha256', secret);
}

/** Deterministic, so that every poll yields the same token although only its hash is stored. */
export function deriveDeviceToken(enrolmentSecret: string): string {
  const digest = createHmac('sha256', enrolmentSecret).update('device token').digest('base64url');
  return SECRET_PREFIXES.deviceToken + digest;
}
