import { useIsFocused } from 'expo-router';
import { useEffect } from 'react';
import { AccessibilityInfo, Platform } from 'react-native';

/** Has VoiceOver say a message as it appears. `aria-live` does that everywhere but on iOS. */
export function useAnnouncement(message: string | undefined): void {
  useEffect(() => {
    if (message && Platform.OS === 'ios') AccessibilityInfo.announceForAccessibility(message);
  }, [message]);
}

/** Says a status as it changes, unless its screen is behind another. */
export function useStatusAnnouncement(status: string | undefined): void {
  useAnnouncement(useIsFocused() ? status : undefined);
}
