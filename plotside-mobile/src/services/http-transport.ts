import { classifyHttpFailure, type HttpOutcome, type SyncFailure } from '@plotside/core';
import { MutationObserver } from '@tanstack/react-query';
import type { z } from 'zod';
import type { AppContext } from './service-context';

export interface HttpResponse {
  status: number;
  body: unknown;
  dateHeader?: string;
}

/** `failure` is null if the phone itself aborted the request. */
export type ApiResult<Data> =
  { isOk: true; data: Data; dateHeader?: string } | { isOk: false; failure: SyncFailure | null };

export interface HttpCall<Data> {
  /** A call with a key runs as a query; one without, as a mutation. */
  queryKey?: readonly unknown[];
  schema: z.ZodType<Data>;
  /** The longest time without progress, so a large body on a slow link still completes. */
  timeoutMs: number;
  sendRequest(signal: AbortSignal, onProgress: () => void): Promise<HttpResponse>;
}

export interface HttpTransport {
  runCall<Data>(call: HttpCall<Data>): Promise<ApiResult<Data>>;
  abortRequests(): void;
}

type Outcome = HttpResponse | Extract<HttpOutcome, string> | 'aborted';

export function createHttpTransport({ clock, queryClient }: AppContext): HttpTransport {
  const abortCallbacks = new Set<(outcome: Outcome) => void>();

  function sendWithTimeout({ sendRequest, timeoutMs }: HttpCall<unknown>): Promise<Outcome> {
    return new Promise((resolve) => {
      const controller = new AbortController();
      const startTimeout = (): (() => void) =>
        clock.startTimer(() => abortRequest('timeout'), timeoutMs);
      let cancelTimeout = startTimeout();

      function settleRequest(outcome: Outcome): void {
        cancelTimeout();
        abortCallbacks.delete(abortRequest);
        resolve(outcome);
      }
      function abortRequest(outcome: Outcome): void {
        settleRequest(outcome);
        controller.abort();
      }
      function restartTimeout(): void {
        cancelTimeout();
        if (abortCallbacks.has(abortRequest)) cancelTimeout = startTimeout();
      }

      abortCallbacks.add(abortRequest);
      sendRequest(controller.signal, restartTimeout).then(settleRequest, () =>
        settleRequest('network'),
      );
    });
  }

  /** React Query neither caches nor retries these calls: the services schedule them on `clock`. */
  function sendThroughQueryClient(call: HttpCall<unknown>): Promise<Outcome> {
    const sendCall = (): Promise<Outcome> => sendWithTimeout(call);
    if (call.queryKey) {
      const options = { gcTime: 0, staleTime: 0, structuralSharing: false };
      return queryClient
        .query({ ...options, queryKey: ['http', ...call.queryKey], queryFn: sendCall })
        .catch(() => 'aborted');
    }
    const observer = new MutationObserver(queryClient, { mutationFn: sendCall, gcTime: 0 });
    return observer.mutate().finally(() => observer.reset());
  }

  return {
    runCall: async (call) => {
      const outcome = await sendThroughQueryClient(call);
      if (outcome === 'aborted') return { isOk: false, failure: null };
      if (typeof outcome !== 'string' && outcome.status < 300) {
        const parsed = call.schema.safeParse(outcome.body);
        if (parsed.success)
          return { isOk: true, data: parsed.data, dateHeader: outcome.dateHeader };
      }
      return { isOk: false, failure: classifyHttpFailure(outcome) };
    },
    abortRequests: () => abortCallbacks.forEach((abortRequest) => abortRequest('aborted')),
  };
}
