import { useState } from 'react';

/** A browser ends a drag that began on a pin with a click on it. `panning` stays true until that click has passed. */
export function usePanGuard() {
  const [panning, setPanning] = useState(false);
  return { panning, start: () => setPanning(true), end: () => void setTimeout(() => setPanning(false)) };
}
