import { accuracyOf, type Boundary, type Palette } from '@hereabouts/contract';
import type { DrawingProps } from '../drawing';

export type DrawnCircle = Boundary & {
  kind: 'reach' | 'boundary' | 'centre' | 'accuracy';
  color: string;
  fillOpacity: number;
  strokeWidth: number;
  dashes?: number[];
};

type Scene = Pick<DrawingProps, 'me' | 'circle' | 'draft' | 'pins' | 'camera'>;

const CENTRE_MARK = 3.5;

/** The circles of a map, lowest first, styled once for all three drawings. */
export function circlesOf({ me, circle, draft, pins, camera }: Scene, palette: Palette) {
  const circles: DrawnCircle[] = [];
  if (draft?.reach) {
    const style = { color: palette.fieldBorder, fillOpacity: 0, strokeWidth: 1.5, dashes: [6, 6] };
    circles.push({ kind: 'reach', ...draft.reach, ...style });
  }
  if (circle) {
    const { center, radiusM } = circle;
    circles.push({ kind: 'boundary', center, radiusM, color: palette.brand, fillOpacity: 0.14, strokeWidth: 1.5 });
    if (!draft && pins.length === 0) {
      const style = { color: palette.brand, fillOpacity: 1, strokeWidth: 0 };
      circles.push({ kind: 'centre', center, radiusM: CENTRE_MARK * camera.scale, ...style });
    }
  }
  if (me && accuracyOf(me) > 0) {
    const style = { color: palette.info, fillOpacity: 0.14, strokeWidth: 0 };
    circles.push({ kind: 'accuracy', center: me, radiusM: accuracyOf(me), ...style });
  }
  return circles;
}
