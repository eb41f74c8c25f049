import { useState } from 'react';
import { View } from 'react-native';
import Svg, { Circle, G, Path } from 'react-native-svg';
import { useTranslation } from '@/shared/i18n';
import { useTheme } from '@/shared/theme';
import { Text } from '@/shared/ui';

const BOUNDARIES = [
  { x: 88, y: 104, radius: 62 },
  { x: 176, y: 84, radius: 78 },
  { x: 246, y: 118, radius: 48 },
];
const PIN = 'M0 0L-5.6 -7.1A15 15 0 1 1 5.6 -7.1Z';
/** In a lower strip of map the drawing is a speck, and the list's sheet cuts through the caption. */
const LEAST_HEIGHT = 110;

/** Fills the map's place while there is nothing to centre it on. It is grey, so that nobody takes it for real rooms. */
export function Unplaced({ bottom }: { bottom: number }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const [fits, setFits] = useState(false);
  return (
    <View
      aria-hidden
      testID="unplaced"
      className="absolute inset-x-0 top-0 items-center justify-center gap-3 p-4"
      style={{ bottom, opacity: fits ? 1 : 0 }}
      onLayout={({ nativeEvent: { layout } }) => setFits(layout.height >= LEAST_HEIGHT)}
    >
      <View className="max-h-[260px] w-full max-w-[440px] flex-1">
        <Svg viewBox="0 0 320 172" width="100%" height="100%">
          {BOUNDARIES.map(({ x, y, radius }) => (
            <G key={x} transform={`translate(${x} ${y})`} stroke={colors.fieldBorder}>
              <Circle
                r={radius}
                fill={colors.fieldBorder}
                fillOpacity={0.07}
                strokeOpacity={0.5}
                strokeDasharray="4 4"
              />
              <Path d={PIN} fill={colors.surface} strokeWidth={1.5} strokeLinejoin="round" />
              <Circle cy={-21} r={5} fill="none" strokeWidth={1.5} />
            </G>
          ))}
        </Svg>
      </View>
      <Text variant="label" color="quiet" numberOfLines={1}>
        {t('nearby.unplaced')}
      </Text>
    </View>
  );
}
