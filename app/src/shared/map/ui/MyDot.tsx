import { PALETTES } from '@hereabouts/contract';
import { StyleSheet, View } from 'react-native';

export const DOT_SIDE = 18;

export const MyDot = () => <View testID="map-me" style={styles.dot} />;

const styles = StyleSheet.create({
  dot: {
    width: DOT_SIDE,
    height: DOT_SIDE,
    borderRadius: DOT_SIDE / 2,
    borderWidth: 3,
    borderColor: PALETTES.light.surface,
    backgroundColor: PALETTES.light.info,
    boxShadow: '0 1px 4px rgba(0, 0, 0, 0.35)',
  },
});
