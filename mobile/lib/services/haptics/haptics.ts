import * as Haptics from 'expo-haptics';

/** Tells the hand what happened, for when the eyes are on the door. */
export const haptics = {
  shutter: () => void Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Medium),
  saved: () =>
    void Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success),
  blocked: () =>
    void Haptics.notificationAsync(Haptics.NotificationFeedbackType.Error),
};
