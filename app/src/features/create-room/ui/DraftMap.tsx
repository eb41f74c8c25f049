import { View } from 'react-native';
import { useTranslation } from '@/shared/i18n';
import { RoomMap } from '@/shared/map';
import { Text } from '@/shared/ui';
import type { RoomFormState } from '../model/use-room-form';

export function DraftMap({ me, center, radiusM, place }: RoomFormState) {
  const { t } = useTranslation();
  return (
    <View className="flex-1">
      <RoomMap me={me} draft={center ? { center, radiusM, onMove: place } : undefined} inset={{ top: 24 }} />
      {center && (
        <View pointerEvents="none" className="absolute inset-x-2 top-2 items-center">
          <View className="rounded-full bg-surface/90 px-3 py-1">
            <Text variant="bodySmall" color="quiet" maxFontSizeMultiplier={1.3}>
              {t('createRoom.centre.howToMove')}
            </Text>
          </View>
        </View>
      )}
    </View>
  );
}
