import { Circle, G, Text } from 'react-native-svg';
import { lengthText } from '@/shared/rooms/length-text';
import { fontFamily, useTheme } from '@/shared/theme';
import { clearArea, type Point, type Viewport } from '../model/camera';
import { DEGREE } from '../model/ground';
import { PIN } from '../model/pins';

type Props = { viewport: Viewport; about: Point; stepM: number; scale: number; pinTips: Point[] };

const MOST_RINGS = 10;
/** Where on its ring a label may sit, in order of preference, clear of the controls at the bottom right. */
const LABEL_BEARINGS = [45, 315, 225, 0, 270, 180];
const LABEL = { halfWidth: 22, halfHeight: 8 };

function isFree({ x, y }: Point, viewport: Viewport, pinTips: Point[]): boolean {
  const clear = clearArea(viewport);
  const inView =
    Math.abs(x - clear.x) < clear.width / 2 - 2 * LABEL.halfWidth &&
    Math.abs(y - clear.y) < clear.height / 2 - 4 * LABEL.halfHeight;
  const covers = (tip: Point) =>
    Math.abs(x - tip.x) < PIN.nameWidth / 2 + LABEL.halfWidth &&
    y > tip.y - PIN.side - LABEL.halfHeight &&
    y < tip.y + PIN.nameHeight + LABEL.halfHeight;
  return inView && !pinTips.some(covers);
}

/** Rings at round distances from you, each labelled where no pin is in the way. */
export function RangeRings({ viewport, about, stepM, scale, pinTips }: Props) {
  const { colors } = useTheme();
  const gap = stepM / scale;
  const { width, height } = viewport;
  const farthest = Math.hypot(Math.max(about.x, width - about.x), Math.max(about.y, height - about.y));
  const rings = Array.from({ length: Math.min(MOST_RINGS, Math.floor(farthest / gap)) }, (_, index) => index + 1);

  return rings.map((ring) => {
    const label = LABEL_BEARINGS.map((bearing) => ({
      x: about.x + (ring * gap + LABEL.halfWidth) * Math.sin(bearing * DEGREE),
      y: about.y - (ring * gap + LABEL.halfHeight) * Math.cos(bearing * DEGREE),
    })).find((point) => isFree(point, viewport, pinTips));
    return (
      <G key={ring}>
        <Circle
          cx={about.x}
          cy={about.y}
          r={ring * gap}
          fill="none"
          stroke={colors.info}
          strokeOpacity={0.45 / Math.sqrt(ring)}
        />
        {label && (
          <Text
            x={label.x}
            y={label.y + 4}
            textAnchor="middle"
            fill={colors.infoText}
            fontSize={11}
            fontFamily={fontFamily('regular')}
          >
            {lengthText(ring * stepM)}
          </Text>
        )}
      </G>
    );
  });
}
