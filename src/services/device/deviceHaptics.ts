import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';

import type { Haptics } from '../types';

export const deviceHaptics: Haptics = {
  playSuccess() {
    // A device with no vibration motor rejects the call.
    notificationAsync(NotificationFeedbackType.Success).catch(() => undefined);
  },
};
