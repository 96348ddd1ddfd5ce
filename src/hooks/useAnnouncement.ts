import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

/** Reads a result out to a screen reader when it appears or changes. */
export function useAnnouncement(text: string | undefined): void {
  useEffect(() => {
    if (text) {
      AccessibilityInfo.announceForAccessibility(text);
    }
  }, [text]);
}
