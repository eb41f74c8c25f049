import { useState } from 'react';
import type { Camera } from './camera';

type Move = { camera: Camera; glide: boolean };

/** What is in view while nothing is selected. */
export const SURROUNDINGS = 'surroundings';

/**
 * The map frames its subject until someone moves it. A view of the surroundings is kept through a selection, so that
 * closing a room's preview returns to where its pin was found.
 */
export function useCamera(subject: string, framed: Camera) {
  const [moves, setMoves] = useState<Record<string, Move | undefined>>({});
  const [shown, setShown] = useState(subject);
  if (shown !== subject) {
    setShown(subject);
    setMoves(({ [SURROUNDINGS]: browsing, [subject]: own }) => ({
      [subject]: own,
      [SURROUNDINGS]: browsing && { ...browsing, glide: true },
    }));
  }

  const move = (change: (camera: Camera) => Camera, glide: boolean, about = subject) =>
    setMoves((all) => ({ ...all, [about]: { camera: change(all[subject]?.camera ?? framed), glide } }));

  return { ...(moves[subject] ?? { camera: framed, glide: true }), move, release: () => setMoves({}) };
}
