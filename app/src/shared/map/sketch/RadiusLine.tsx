import { G, Line, Text } from 'react-native-svg';
import { lengthText } from '@/shared/rooms/length-text';
import { fontFamily, useTheme } from '@/shared/theme';
import type { Point } from '../model/camera';

const SHORTEST = 52;

/** A boundary's radius, drawn and written as on a plan. It points away from `awayFrom`, which is your dot. */
export function RadiusLine(props: { center: Point; radiusM: number; scale: number; awayFrom: Point }) {
  const { center, radiusM, scale, awayFrom } = props;
  const { colors } = useTheme();
  if (radiusM / scale < SHORTEST) return null;
  const length = (awayFrom.x > center.x + 1 ? -radiusM : radiusM) / scale;
  return (
    <G>
      <Line
        x1={center.x}
        y1={center.y}
        x2={center.x + length}
        y2={center.y}
        stroke={colors.brand}
        strokeDasharray={[3, 3]}
      />
      <Text
        x={center.x + 0.58 * length}
        y={center.y - 5}
        textAnchor="middle"
        fill={colors.brandText}
        fontSize={11}
        fontFamily={fontFamily('semibold')}
      >
        {lengthText(radiusM)}
      </Text>
    </G>
  );
}
