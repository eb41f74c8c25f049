import type { Palette } from '@hereabouts/contract';

const channels = (hex: string) => [1, 3, 5].map((start) => parseInt(hex.slice(start, start + 2), 16));

/** A palette colour at an opacity from 0 to 1. */
export const translucent = (hex: string, opacity: number): string => `rgba(${channels(hex).join(', ')}, ${opacity})`;

/** The variables behind Tailwind's colour classes. */
export const colorVariables = (palette: Palette): Record<string, string> =>
  Object.fromEntries(Object.entries(palette).map(([name, hex]) => [`--color-${name}`, channels(hex).join(' ')]));
