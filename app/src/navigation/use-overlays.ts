import { useNavigationContainerRef } from '@react-navigation/native';
import { useEffect, useRef } from 'react';
import { closeProfile } from '@/features/people';
import type { StackParams } from '@/shared/routes';
import { withdrawQuestion } from '@/shared/ui';

function closeOverlays() {
  withdrawQuestion();
  closeProfile();
}

/**
 * Props for the navigation container. Questions and the Profile sheet are drawn above every screen, so a browser's Back
 * would otherwise leave them open over a screen that they are not about.
 */
export function useOverlaysLeaveWithScreen() {
  const ref = useNavigationContainerRef<StackParams>();
  const shownKey = useRef<string>(undefined);
  useEffect(() => closeOverlays, []);

  function follow() {
    const key = ref.getCurrentRoute()?.key;
    if (key !== shownKey.current) closeOverlays();
    shownKey.current = key;
  }
  return { ref, onReady: follow, onStateChange: follow };
}
