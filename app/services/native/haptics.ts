import * as Haptics from 'expo-haptics';
import { Platform } from 'react-native';

export function playHaptic(): void {
  // Clock_Tick needs no VIBRATE permission and exists on every supported Android version.
  const feedback =
    Platform.OS === 'android'
      ? Haptics.performAndroidHapticsAsync(Haptics.AndroidHaptics.Clock_Tick)
      : Haptics.selectionAsync();
  feedback.catch(() => {
    // A device without haptics still shows the press.
  });
}
