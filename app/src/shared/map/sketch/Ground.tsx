import type { LatLng } from '@hereabouts/contract';
import { StyleSheet } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import { useTheme } from '@/shared/theme';
import type { DrawingProps } from '../drawing';
import { pointOf, roundLength } from '../model/camera';
import { circlesOf } from '../model/circles';
import { Grid } from './Grid';
import { RangeRings } from './RangeRings';

/** The most points between two rings. */
const RING_GAP = 150;

/** Everything that lies flat: a grid and range rings to scale, and the circles. */
export function Ground(props: Pick<DrawingProps, 'camera' | 'viewport' | 'me' | 'circle' | 'draft' | 'pins'>) {
  const { camera, viewport, me, circle, pins } = props;
  const { colors } = useTheme();
  const size = { width: viewport.width, height: viewport.height };
  const at = (place: LatLng) => pointOf(place, camera, size);
  const anchor = at(me ?? circle?.center ?? pins[0]?.lead.center ?? camera.center);
  const stepM = roundLength(RING_GAP * camera.scale);
  const ringGap = stepM / camera.scale;

  return (
    <Svg {...size} style={StyleSheet.absoluteFill} aria-hidden>
      {me && <RangeRings {...size} about={anchor} stepM={stepM} scale={camera.scale} labelled={!circle} />}
      <Grid {...size} through={anchor} gap={ringGap / (ringGap > 100 ? 4 : 2)} />
      {circlesOf(props, colors).map(({ kind, center, radiusM, color, dashes, ...style }) => (
        <Circle
          key={kind}
          testID={`map-${kind}`}
          cx={at(center).x}
          cy={at(center).y}
          r={radiusM / camera.scale}
          fill={color}
          stroke={color}
          strokeDasharray={dashes}
          {...style}
        />
      ))}
    </Svg>
  );
}
