import type { LatLng } from '@hereabouts/contract';
import { useId } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Circle, Defs, RadialGradient, Stop } from 'react-native-svg';
import { useTheme } from '@/shared/theme';
import type { DrawingProps } from '../drawing';
import { clearArea, pointOf, roundLength } from '../model/camera';
import { circlesOf } from '../model/circles';
import { Grid } from './Grid';
import { RadiusLine } from './RadiusLine';
import { RangeRings } from './RangeRings';

/** The most points between two rings. */
const RING_GAP = 130;

/** Everything that lies flat: a grid to scale, and either range rings about you or one room's boundary. */
export function Ground(props: Pick<DrawingProps, 'camera' | 'viewport' | 'me' | 'circle' | 'draft' | 'pins'>) {
  const { camera, viewport, me, circle, pins } = props;
  const { colors, dark } = useTheme();
  const glow = `glow${useId().replace(/\W/g, '')}`;
  const size = { width: viewport.width, height: viewport.height };
  const at = (place: LatLng) => pointOf(place, camera, size);
  const anchor = at(me ?? circle?.center ?? pins[0]?.lead.center ?? camera.center);
  const stepM = roundLength(RING_GAP * camera.scale);
  const ringGap = stepM / camera.scale;
  const clear = clearArea(viewport);

  return (
    <Svg {...size} style={StyleSheet.absoluteFill} aria-hidden>
      <Grid {...size} through={anchor} gap={ringGap / (ringGap > 100 ? 4 : 2)} />
      {me && !circle && (
        <>
          <Defs>
            <RadialGradient id={glow}>
              <Stop offset={0} stopColor={colors.info} stopOpacity={dark ? 0.24 : 0.18} />
              <Stop offset={1} stopColor={colors.info} stopOpacity={0} />
            </RadialGradient>
          </Defs>
          <Circle cx={anchor.x} cy={anchor.y} r={0.55 * Math.max(clear.width, clear.height)} fill={`url(#${glow})`} />
          <RangeRings
            viewport={viewport}
            about={anchor}
            stepM={stepM}
            scale={camera.scale}
            pinTips={pins.map((pin) => at(pin.lead.center))}
          />
        </>
      )}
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
      {circle && pins.length <= 1 && (
        <RadiusLine center={at(circle.center)} radiusM={circle.radiusM} scale={camera.scale} awayFrom={anchor} />
      )}
    </Svg>
  );
}
