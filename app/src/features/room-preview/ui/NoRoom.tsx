import { View } from 'react-native';
import { failedWith } from '@/shared/api';
import { useTranslation } from '@/shared/i18n';
import { usePosition } from '@/shared/position';
import { PositionNeeded } from '@/shared/rooms';
import { EmptyState, ErrorState, LoadingState } from '@/shared/ui';
import type { Preview } from '../model/use-preview';

/** A room reached by a link or a reload, which no list has shown. */
export function NoRoom({ preview: { query, returning }, onLeave }: { preview: Preview; onLeave: () => void }) {
  const { t } = useTranslation();
  const located = usePosition(({ fix }) => fix !== null);
  if (!query.error || returning) return <LoadingState />;
  if (failedWith(query.error, 'position_stale') || (!located && failedWith(query.error, 'not_found'))) {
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
