import { Path } from 'react-native-svg';
import { useTheme } from '@/shared/theme';
import type { Point, Size } from '../model/camera';

function linesAlong(length: number, through: number, gap: number): number[] {
  const first = ((through % gap) + gap) % gap;
  return Array.from({ length: Math.ceil((length - first) / gap) }, (_, index) => first + index * gap);
}

/** Square cells of `gap` points, with a crossing at `through`. */
export function Grid({ width, height, through, gap }: Size & { through: Point; gap: number }) {
  const { colors } = useTheme();
  const lines = [
    ...linesAlong(width, through.x, gap).map((x) => `M${x.toFixed(1)} 0V${height}`),
    ...linesAlong(height, through.y, gap).map((y) => `M0 ${y.toFixed(1)}H${width}`),
  ];
  return <Path d={lines.join('')} stroke={colors.secondary} strokeOpacity={0.08} strokeWidth={1} />;
}
