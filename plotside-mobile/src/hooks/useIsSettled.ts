import { useEffect, useState } from 'react';
import { useAdapters } from './useAdapters';

/** Whether `text` is its initial value, or has not changed for `delayMs`. */
export function useIsSettled(text: string, delayMs: number): boolean {
  const { clock } = useAdapters();
  const [settledText, setSettledText] = useState(text);
  useEffect(() => clock.startTimer(() => setSettledText(text), delayMs), [clock, delayMs, text]);
  return settledText === text;
}
