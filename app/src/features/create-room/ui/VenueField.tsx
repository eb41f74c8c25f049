import { cleanLine, LIMITS } from '@hereabouts/contract';
import { useWatch } from 'react-hook-form';
import { View } from 'react-native';
import { useTranslation } from '@/shared/i18n';
import { useRoomsInSight } from '@/shared/rooms';
import { Chip, FormField } from '@/shared/ui';
import type { RoomFormState } from '../model/use-room-form';
import { suggestVenues } from '../model/venues';

export function VenueField({ form: { control, setValue } }: Pick<RoomFormState, 'form'>) {
  const { t } = useTranslation();
  const suggestions = suggestVenues(useRoomsInSight(), useWatch({ control, name: 'venue' }));

  return (
    <View className="gap-1">
      <FormField
        control={control}
        name="venue"
        label={t('createRoom.venue')}
        placeholder={t('createRoom.venuePlaceholder')}
        max={LIMITS.venue.max}
        clean={cleanLine}
        autoCapitalize="words"
      />
      {suggestions.length > 0 && (
        <View role="group" aria-label={t('createRoom.venuesNearby')} className="flex-row flex-wrap gap-x-2">
          {suggestions.map((venue) => (
            <Chip
              key={venue}
              role="button"
              icon="location-outline"
              label={venue}
              aria-label={t('createRoom.useVenue', { venue })}
              className="max-w-full"
              onPress={() => setValue('venue', venue, { shouldDirty: true, shouldValidate: true })}
            />
          ))}
        </View>
      )}
    </View>
  );
}
