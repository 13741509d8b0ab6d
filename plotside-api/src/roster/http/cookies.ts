import type { CookieSerializeOptions } from '@fastify/cookie';
import type { FastifyRequest } from 'fastify';
import { ROSTER_PATH } from './paths.ts';

export function getCookieOptions({ protocol, headers }: FastifyRequest): CookieSerializeOptions {
  // The header counts from any proxy, since forging it only restricts the sender's own cookie.
  const secure = protocol === 'https' || headers['x-forwarded-proto'] === 'https';
  return { path: ROSTER_PATH, httpOnly: true, sameSite: 'lax', secure };
}
