import { useEffect, useRef, useState } from 'react';

/**
 * Returns `value` once the frame that first had it has been painted, and null before the first
 * one. Work that depends on the result stays out of the response to a tap.
 */
export function useValueAfterPaint<Value extends object>(value: Value): Value | null {
  const [paintedValue, setPaintedValue] = useState<Value | null>(null);
  const pendingValue = useRef<Value | null>(null);

  useEffect(() => {
    const isScheduled = pendingValue.current !== null;
    pendingValue.current = value;
    if (isScheduled) return;
    requestAnimationFrame(() =>
      setTimeout(() => {
        setPaintedValue(pendingValue.current);
        pendingValue.current = null;
      }),
    );
  }, [value]);

  return paintedValue;
}
