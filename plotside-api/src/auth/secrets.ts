import { createHmac, hash, randomBytes, randomInt } from 'node:crypto';
import { DEVICE_CODE_ALPHABET } from '@plotside/core';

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

/** Random text for people to read and type, without look-alike characters. */
export function generateCode(length: number): string {
  return Array.from(
    { length },
    () => DEVICE_CODE_ALPHABET[randomInt(DEVICE_CODE_ALPHABET.length)],
  ).join('');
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
