import { hash } from 'node:crypto';
import { applyDecorators, UseGuards } from '@nestjs/common';
import { minutes, Throttle, ThrottlerGuard } from '@nestjs/throttler';
import type { FastifyRequest } from 'fastify';
import type { Actor } from '../auth/principal.ts';

interface RateLimit {
  /** Routes with the same name share one counter. */
  name: string;
  limit: number;
  windowMs: number;
  /** Identifies who is counted. The default is the client's address, or its /64 for IPv6. */
  getTracker?: (request: FastifyRequest) => string;
}

/** Answers 429 to requests beyond `limit` in a window. It runs after authentication. */
export function LimitRate({ name, limit, windowMs, getTracker }: RateLimit): MethodDecorator {
  return applyDecorators(
    UseGuards(ThrottlerGuard),
    Throttle({
      default: {
        limit,
        ttl: windowMs,
        getTracker: getTracker && ((request) => getTracker(request as FastifyRequest)),
        generateKey: (_context, tracker) => `${name}:${hash('sha256', tracker)}`,
      },
    }),
  );
}

/** Limits how fast one organisation can try device codes, over all routes that take one. */
export function LimitCodeEntryRate(): MethodDecorator {
  return LimitRate({
    name: 'code-entry',
    limit: 120,
    windowMs: minutes(1),
    getTracker: (request) => (request.principal as Actor).orgId,
  });
}

/** Applies the default of `RateLimitModule`: `ENROLMENTS_PER_MINUTE` for each address. */
export function LimitEnrolmentRate(): MethodDecorator {
  return UseGuards(ThrottlerGuard);
}
