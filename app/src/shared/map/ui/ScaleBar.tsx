import { View } from 'react-native';
import { lengthText } from '@/shared/rooms/length-text';
import { Text } from '@/shared/ui';
import { roundLength } from '../model/camera';

const LONGEST = 80;

export function ScaleBar({ scale }: { scale: number }) {
  const metres = roundLength(LONGEST * scale);
  return (
    <View aria-hidden pointerEvents="none" className="flex-row items-center gap-1.5 rounded-xs bg-surface/90 px-2 py-1">
      <View testID="map-scale-bar" className="h-1.5 border border-t-0 border-quiet" style={{ width: metres / scale }} />
      <Text testID="map-scale" variant="labelSmall" color="quiet" allowFontScaling={false}>
        {lengthText(metres)}
      </Text>
    </View>
  );
}
