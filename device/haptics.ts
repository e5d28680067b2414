import * as Haptics from 'expo-haptics';
import { Platform } from 'react-native';

export type Feel = 'tick' | 'success';

function play(feel: Feel): Promise<void> {
  if (Platform.OS === 'android') {
    const { Clock_Tick, Long_Press } = Haptics.AndroidHaptics;
    return Haptics.performAndroidHapticsAsync(feel === 'tick' ? Clock_Tick : Long_Press);
  }
  return feel === 'tick'
    ? Haptics.selectionAsync()
    : Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success);
}

export function playHaptic(feel: Feel): void {
  // A phone that cannot vibrate has nothing to report.
  play(feel).catch(() => {});
}
