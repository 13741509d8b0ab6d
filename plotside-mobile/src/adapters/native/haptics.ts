import { notificationAsync, NotificationFeedbackType, selectionAsync } from 'expo-haptics';
import type { HapticKind, Haptics } from '../haptics';

const HAPTIC_PLAYERS: Record<HapticKind, () => Promise<void>> = {
  selection: selectionAsync,
  success: () => notificationAsync(NotificationFeedbackType.Success),
  warning: () => notificationAsync(NotificationFeedbackType.Warning),
  error: () => notificationAsync(NotificationFeedbackType.Error),
};

export function createNativeHaptics(): Haptics {
  return { playHaptic: (kind) => void HAPTIC_PLAYERS[kind]() };
}
