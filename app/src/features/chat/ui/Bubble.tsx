import { clsx } from 'clsx';
import { View } from 'react-native';
import { Text } from '@/shared/ui';

const LOOKS = {
  theirs: { box: 'rounded-bl-[4px] border-sunken bg-sunken', ink: 'text' },
  mine: { box: 'rounded-br-[4px] border-action bg-action', ink: 'onAction' },
  waiting: { box: 'rounded-br-[4px] border-tint bg-tint', ink: 'text' },
  failed: { box: 'rounded-br-[4px] border-error bg-surface', ink: 'text' },
} as const;

export function Bubble({ look, body }: { look: keyof typeof LOOKS; body: string }) {
  const { box, ink } = LOOKS[look];
  return (
    // Clipped, so that stacked accents cannot spill over other people's messages.
    <View className={clsx('min-w-[44px] overflow-hidden rounded-[18px] border px-3.5 py-2.5', box)}>
      <Text testID="message-body" selectable variant="bodyLarge" color={ink}>
        {body}
      </Text>
    </View>
  );
}
