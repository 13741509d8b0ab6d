export type HapticKind = 'selection' | 'success' | 'warning' | 'error';

export interface Haptics {
  playHaptic(kind: HapticKind): void;
}
