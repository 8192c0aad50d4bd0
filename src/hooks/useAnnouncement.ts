import { NavigationContext } from '@react-navigation/native';
import { use, useEffect } from 'react';
import { AccessibilityInfo, Platform } from 'react-native';

export function announceMessage(message: string): void {
  if (Platform.OS === 'ios') {
    // Without `queue`, a message competes with the control or screen that VoiceOver is reading.
    AccessibilityInfo.announceForAccessibilityWithOptions(message, {
      queue: true,
    });
  } else {
    AccessibilityInfo.announceForAccessibility(message);
  }
}

/** Has the screen reader speak `message` whenever it appears or changes, unless another tab or screen covers it. */
export function useAnnouncement(message: string | null | undefined): void {
  const navigation = use(NavigationContext);
  useEffect(() => {
    if (message && navigation?.isFocused() !== false) {
      announceMessage(message);
    }
  }, [message, navigation]);
}
