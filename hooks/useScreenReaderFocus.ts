import { type RefObject, useEffect, useRef } from 'react';
import { AccessibilityInfo, type Text } from 'react-native';

/** Moves a screen reader's focus to the text that gets the returned ref, `delayMs` after mount. */
export function useScreenReaderFocus(delayMs: number): RefObject<Text | null> {
  const textRef = useRef<Text>(null);

  useEffect(() => {
    const timeout = setTimeout(() => {
      if (textRef.current) AccessibilityInfo.sendAccessibilityEvent(textRef.current, 'focus');
    }, delayMs);
    return () => clearTimeout(timeout);
  }, [delayMs]);

  return textRef;
}
