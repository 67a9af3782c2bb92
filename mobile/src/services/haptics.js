import * as Haptics from 'expo-haptics';
import { Platform } from 'react-native';

// Feedback is a nicety: a device that cannot give it must not fail the action.
const quietly = (vibrate) => () => {
  if (Platform.OS !== 'web') vibrate().catch(() => {});
};

export const feelTap = quietly(async () => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Light));

export const feelSuccess = quietly(async () =>
  Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success),
);
