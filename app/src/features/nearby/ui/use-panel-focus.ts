import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent, useRef } from 'react';
import { BackHandler, type View } from 'react-native';
import { t } from '@/shared/i18n';
import { announce } from '@/shared/ui';

/** Tells a screen reader of a panel that has opened beside its focus, and lets Android's Back close it. */
export function usePanelFocus(subject: string, onClose: () => void) {
  const inView = useIsFocused();
  const close = useEffectEvent(onClose);

  useEffect(() => announce(t('nearby.previewOpened')), [subject]);

  useEffect(() => {
    if (!inView) return;
    const back = BackHandler.addEventListener('hardwareBackPress', () => {
      close();
      return true;
    });
    return () => back.remove();
  }, [inView]);

  return useRef<View>(null);
}
