import { createContext, useContext, useEffect, useRef } from 'react';
import { AccessibilityInfo } from 'react-native';

/** True below an overlay: the alarm, the unlock prompt or a sheet. */
export const IsCoveredContext = createContext(false);

/** Has the screen reader speak each `message` once, as soon as no overlay covers the caller. */
export const useAnnouncement = (message: string): void => {
  const isCovered = useContext(IsCoveredContext);
  const lastMessageRef = useRef<string | null>(null);

  useEffect(() => {
    if (isCovered || message === lastMessageRef.current) return;
    lastMessageRef.current = message;
    AccessibilityInfo.announceForAccessibility(message);
  }, [isCovered, message]);
};
