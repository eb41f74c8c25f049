import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

/** Has a screen reader say something that happened away from its focus. */
export function announce(text: string) {
  AccessibilityInfo.announceForAccessibility(text);
}

/** Says the text of an element with the `alert` role, which phones do not do by themselves. */
export function useSpoken(text: string | undefined) {
  useEffect(() => {
    if (text) announce(text);
  }, [text]);
}
