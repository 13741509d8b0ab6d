import type { ReactElement } from 'react';
import { View } from 'react-native';

interface ProgressMeterProps {
  /** The accessible name. */
  label: string;
  /** From 0 to 1. */
  fraction: number;
}

export function ProgressMeter({ label, fraction }: ProgressMeterProps): ReactElement {
  const percent = Math.floor(fraction * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      className="h-2 overflow-hidden rounded-full bg-divider"
    >
      <View className="h-2 rounded-full bg-brand-fill" style={{ width: `${percent}%` }} />
    </View>
  );
}
