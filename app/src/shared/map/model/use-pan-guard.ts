import { useEffect, useRef, useState } from 'react';
import type { Pin } from './pins';

/**
 * Passes on presses of pins, but not the click with which a browser ends a pan that began on one. The three functions
 * never change, so a pan moves the pins without rendering them again.
 */
export function usePanGuard(onPin: (pin: Pin) => void) {
  const latest = useRef(onPin);
  useEffect(() => {
    latest.current = onPin;
  });
  const panning = useRef(false);
  const [guard] = useState(() => ({
    start: () => void (panning.current = true),
    end: () => void setTimeout(() => (panning.current = false)),
    press: (pin: Pin) => void (panning.current || latest.current(pin)),
  }));
  return guard;
}
