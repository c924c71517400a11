import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

/**
 * Has the screen reader speak each new `message`. `aria-live` is no substitute: iOS has no live regions, and on Android
 * `Text` ignores the prop and a collapsable `View` has no native children to report.
 */
export function useAnnouncement(message: string | undefined): void {
  useEffect(() => {
    if (message) {
      AccessibilityInfo.announceForAccessibility(message);
    }
  }, [message]);
}
