import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

/** Has a screen reader speak the text when it appears or changes. */
export function useAnnouncement(text: string): void {
  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(text);
  }, [text]);
}
