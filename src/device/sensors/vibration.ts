import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';

/** For when the screen cannot be seen. A device that cannot vibrate stays silent. */
export function vibrateDone(): void {
  notificationAsync(NotificationFeedbackType.Success).catch(() => undefined);
}
