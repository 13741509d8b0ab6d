import { useEffect, useState } from 'react';
import { useAdapters } from './useAdapters';

/** Whether `value` is the initial one, or has not changed for `delayMs`. */
export function useIsSettled(value: string | boolean, delayMs: number): boolean {
  const { clock } = useAdapters();
  const [settledValue, setSettledValue] = useState(value);
  useEffect(() => clock.startTimer(() => setSettledValue(value), delayMs), [clock, delayMs, value]);
  return settledValue === value;
}
