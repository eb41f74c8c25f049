import type { Tone } from '@hereabouts/contract';
import { View } from 'react-native';
import { useTranslation } from '../i18n';
import { useTheme } from '../theme';
import { Icon, type Glyph } from './Icon';
import { Text } from './Text';

export function Badge({ label, tone = 'neutral', icon }: { label: string; tone?: Tone; icon?: Glyph }) {
  const { fill, ink } = useTheme().tone(tone);
  return (
    <View className="flex-row items-center gap-1 rounded-full px-2 py-0.5" style={{ backgroundColor: fill }}>
      {icon && <Icon name={icon} size={12} tone={tone} />}
      <Text variant="label" numberOfLines={1} className="shrink" style={{ color: ink }}>
        {label}
      </Text>
    </View>
  );
}

const MOST_SHOWN = 99;

export function CountBubble({ count }: { count: number }) {
  const { t } = useTranslation();
  return (
    <View className="min-h-[18px] min-w-[18px] items-center justify-center rounded-full bg-action px-1">
      <Text variant="labelSmall" color="onAction" maxFontSizeMultiplier={1.3}>
        {count > MOST_SHOWN ? t('common.countOverflow', { most: MOST_SHOWN }) : count}
      </Text>
    </View>
  );
}
