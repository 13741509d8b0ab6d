import { useEffect, useReducer } from 'react';
import { useAdapters } from './useAdapters';

/** Counts down to the wall-clock time `deadlineMs`. Returns 0 from then on, and for null. */
export function useRemainingSeconds(deadlineMs: number | null): number {
  const { clock } = useAdapters();
  const [, forceRender] = useReducer((renderCount: number) => renderCount + 1, 0);
  const remainingMs = Math.max((deadlineMs ?? 0) - clock.getTimeMs(), 0);
  useEffect(() =>
    remainingMs > 0 ? clock.startTimer(forceRender, remainingMs % 1000 || 1000) : undefined,
  );
  return Math.ceil(remainingMs / 1000);
}
