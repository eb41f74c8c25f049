import { SECOND } from '@hereabouts/contract';
import { useSyncExternalStore } from 'react';

/** Whole seconds left until an instant, and 0 once it has passed or when there is none. */
export function useCountdown(until: string | number | null | undefined): number {
  const end = until ? new Date(until).getTime() : 0;
  const secondsLeft = () => Math.max(0, Math.ceil((end - Date.now()) / SECOND));

  function subscribe(onTick: () => void) {
    if (secondsLeft() === 0) return () => undefined;
    // Ticks that find the same second cause no render.
    const timer = setInterval(() => {
      if (secondsLeft() === 0) clearInterval(timer);
      onTick();
    }, SECOND / 4);
    return () => clearInterval(timer);
  }

  return useSyncExternalStore(subscribe, secondsLeft);
}
