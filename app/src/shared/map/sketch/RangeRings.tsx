import { Circle, G, Text } from 'react-native-svg';
import { lengthText } from '@/shared/rooms/length-text';
import { fontFamily, useTheme } from '@/shared/theme';
import type { Point, Size } from '../model/camera';

type Props = Size & { about: Point; stepM: number; scale: number; labelled: boolean };

const MOST_RINGS = 10;

/** Rings at round distances from you, each band a little paler than the one inside it. */
export function RangeRings({ width, height, about, stepM, scale, labelled }: Props) {
  const { colors } = useTheme();
  const gap = stepM / scale;
  const farthest = Math.hypot(Math.max(about.x, width - about.x), Math.max(about.y, height - about.y));
  const rings = Array.from({ length: Math.min(MOST_RINGS, Math.ceil(farthest / gap)) }, (_, index) => index + 1);

  return rings.map((ring) => (
    <G key={ring}>
      <Circle
        cx={about.x}
        cy={about.y}
        r={ring * gap}
        fill={colors.surface}
        fillOpacity={ring <= 3 ? 0.4 : 0}
        stroke={colors.secondary}
        strokeOpacity={0.2}
      />
      {labelled && (
        <Text
          x={about.x + ring * gap + 4}
          y={about.y + 14}
          fill={colors.quiet}
          fontSize={11}
          fontFamily={fontFamily('regular')}
        >
          {lengthText(ring * stepM)}
        </Text>
      )}
    </G>
  ));
}
