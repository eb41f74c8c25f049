import { SECOND } from '@hereabouts/contract';

/** Doubles from half a second up to ten, with jitter so that a crowd does not come back all at once. */
export const backoffDelay = (failures: number): number =>
  Math.min(10 * SECOND, (SECOND / 2) * 2 ** failures) * (0.5 + Math.random() / 2);
