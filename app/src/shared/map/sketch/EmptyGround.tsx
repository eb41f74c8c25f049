import { StyleSheet } from 'react-native';
import Svg from 'react-native-svg';
import type { Size } from '../model/camera';
import { Grid } from './Grid';

/** The map before there is any place to show. */
export function EmptyGround(size: Size) {
  return (
    <Svg {...size} style={StyleSheet.absoluteFill} aria-hidden>
      <Grid {...size} through={{ x: size.width / 2, y: size.height / 2 }} gap={32} />
    </Svg>
  );
}
