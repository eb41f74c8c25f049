import { View } from 'react-native';
import { failedWith } from '@/shared/api';
import { useTranslation } from '@/shared/i18n';
import { PositionNeeded } from '@/shared/rooms';
import { EmptyState, ErrorState, LoadingState } from '@/shared/ui';
import type { Preview } from '../model/use-preview';

/** A room reached by a link or a reload, which no list has shown. */
export function NoRoom({ query, onLeave }: { query: Preview['query']; onLeave: () => void }) {
  const { t } = useTranslation();
  if (!query.error) return <LoadingState />;
  if (failedWith(query.error, 'position_stale')) {
    return (
      <View className="w-full max-w-form grow justify-center self-center p-4">
        <PositionNeeded />
      </View>
    );
  }
  if (!failedWith(query.error, 'not_found', 'invalid'))
    return <ErrorState error={query.error} onRetry={query.refetch} />;
  return (
    <EmptyState
      icon="compass-outline"
      title={t('roomPreview.unavailable')}
      line={t('roomPreview.unavailableLine')}
      action={{ label: t('roomPreview.toNearby'), onPress: onLeave }}
    />
  );
}
