import * as Haptics from 'expo-haptics';
import { ignore } from '../ignore';

/** Some devices have no motor, which is nothing to report. */
const feel = (play: () => Promise<void>) => () => void play().catch(ignore);

export const haptics = {
  select: feel(() => Haptics.selectionAsync()),
  tap: feel(() => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Light)),
  success: feel(() => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success)),
  warning: feel(() => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Warning)),
  error: feel(() => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Error)),
};
