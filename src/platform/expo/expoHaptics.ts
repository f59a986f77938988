import { notificationAsync, NotificationFeedbackType, selectionAsync } from 'expo-haptics';
import type { HapticKind } from '../adapters';

const PLAYER_BY_KIND: Record<HapticKind, () => Promise<void>> = {
  success: () => notificationAsync(NotificationFeedbackType.Success),
  error: () => notificationAsync(NotificationFeedbackType.Error),
  selection: () => selectionAsync(),
};

export function playHaptic(kind: HapticKind): void {
  PLAYER_BY_KIND[kind]().catch(console.warn);
}
