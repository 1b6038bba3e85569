import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

/** Announces `message` when it changes. VoiceOver and TalkBack do not announce the alert role by themselves. */
export function useAnnouncement(message: string | null | undefined): void {
  useEffect(() => {
    if (message) AccessibilityInfo.announceForAccessibility(message);
  }, [message]);
}
