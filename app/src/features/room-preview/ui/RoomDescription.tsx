import type { Room } from '@hereabouts/contract';
import { View } from 'react-native';
import { useTranslation } from '@/shared/i18n';
import { Text } from '@/shared/ui';

export function RoomDescription({ room }: { room: Room }) {
  const { t } = useTranslation();
  if (!room.description) return null;
  return (
    <View className="gap-1 rounded-lg bg-tint px-4 py-3">
      <Text role="heading" aria-level={3} variant="labelLarge" color="brandText">
        {t('roomPreview.about')}
      </Text>
      <Text variant="bodyLarge" selectable>
        {room.description}
      </Text>
    </View>
  );
}
