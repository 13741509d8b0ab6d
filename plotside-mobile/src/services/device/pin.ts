import { encodeBase64, hashSync } from 'bcryptjs';
import { z } from 'zod';
import type { RandomSource } from '../../adapters/random';

export const MIN_PIN_LENGTH = 4;
export const MAX_PIN_LENGTH = 6;
export const pinSchema = z.string().regex(/^\d*$/).min(MIN_PIN_LENGTH).max(MAX_PIN_LENGTH);

/**
 * bcrypt's version and cost. Hermes has no JIT, so the usual cost of 10 takes seconds, and no cost
 * protects a million possible PINs from an offline search. The attempt limit protects them.
 */
const SALT_PREFIX = '$2b$05$';
const SALT_BYTE_COUNT = 16;

export function hashPin(pin: string, random: RandomSource): { pinHash: string; pinSalt: string } {
  const saltBytes = random.getRandomBytes(SALT_BYTE_COUNT);
  const pinSalt = SALT_PREFIX + encodeBase64(saltBytes, SALT_BYTE_COUNT);
  return { pinHash: hashSync(pin, pinSalt), pinSalt };
}
