import { json } from 'node:stream/consumers';
import { setTimeout } from 'node:timers/promises';
import {
  batchRequestSchema,
  ContractError,
  createRejectedResult,
  parseInput,
} from '@plotside/core';
import type { onRequestAsyncHookHandler } from 'fastify';
import { z } from 'zod';
import type { Faults } from './dev-state.ts';

const PHONE_ROUTE_PATTERN = /^\/(devices|sync|entries|media|tiles|health)\b/;
const UPLOAD_PATTERN = /^(POST \/entries|PUT \/media)\b/;

export const faultChangesSchema: z.ZodType<Partial<Faults>> = z
  .strictObject({
    isOffline: z.boolean(),
    latencyMs: z.int32().nonnegative(),
    isRefusing: z.boolean(),
  })
  .partial();

/** Applies the current faults before a request reaches the backend. */
export function createFaultHook(getFaults: () => Faults): onRequestAsyncHookHandler {
  return async (request, reply) => {
    if (!PHONE_ROUTE_PATTERN.test(request.url)) return;
    if (getFaults().latencyMs > 0)
      await setTimeout(getFaults().latencyMs, undefined, { ref: false });

    if (getFaults().isOffline) {
      reply.hijack();
      request.socket.destroy();
    } else if (getFaults().isRefusing && UPLOAD_PATTERN.test(`${request.method} ${request.url}`)) {
      const refusal = new ContractError('invalid_input', 'The refusal switch is on');
      if (request.url !== '/entries/batch') throw refusal;
      const { entries } = parseInput(batchRequestSchema, await json(request.raw));
      return reply.send({ results: entries.map((item) => createRejectedResult(item, refusal)) });
    }
  };
}
