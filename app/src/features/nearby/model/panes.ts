import { BREAKPOINTS } from '@/shared/ui';

export type Size = { width: number; height: number };

const MARGIN = 12;
const PREVIEW_WIDTH = 400;

/** From 900 the list has a pane of its own. `space` is what the tab rail and the header leave of the window. */
export function listPane(windowWidth: number, space: Size) {
  return windowWidth >= BREAKPOINTS.roomy
    ? { columns: 2, width: Math.round(Math.min(800, Math.max(660, 0.55 * space.width))) }
    : { columns: 1, width: Math.round(Math.min(440, 0.47 * space.width)) };
}

/** Where the preview lies over a map of this size, and how much of the map it covers. */
export function previewPlace(map: Size, besideList: boolean, measuredHeight = Infinity) {
  const tallest = map.height - 2 * MARGIN;
  if (besideList && map.width >= 2 * PREVIEW_WIDTH) {
    const frame = { top: MARGIN, right: MARGIN, width: PREVIEW_WIDTH, maxHeight: tallest };
    return { frame, covers: { right: PREVIEW_WIDTH + MARGIN } };
  }
  // Where the map is short, the preview's facts matter more than the strip of map above them.
  const maxHeight = Math.round(Math.min(tallest, Math.max(480, 0.6 * map.height)));
  return {
    frame: { left: MARGIN, right: MARGIN, bottom: MARGIN, maxHeight },
    covers: { bottom: Math.min(maxHeight, measuredHeight) + MARGIN },
  };
}
