import type { Achievement } from '@hereabouts/contract';
import { View } from 'react-native';
import { dateText, useTranslation } from '@/shared/i18n';
import { Badge, Sheet, Text } from '@/shared/ui';
import { BadgeImage } from './BadgeImage';
import { ProgressBar } from './ProgressBar';

export function AchievementSheet({ achievement, onClose }: { achievement: Achievement; onClose: () => void }) {
  const { t } = useTranslation();
  const { name, description, earnedAt, progress, threshold } = achievement;
  return (
    <Sheet open hideTitle title={name} onClose={onClose}>
      <View className="items-center gap-3 px-2 pb-4">
        <BadgeImage achievement={achievement} size={120} />
        <Text role="heading" variant="headlineSmall" className="text-center">
          {name}
        </Text>
        <Text variant="bodyLarge" color="quiet" className="text-center">
          {description}
        </Text>
        {earnedAt ? (
          <Badge tone="success" icon="checkmark-circle" label={t('rewards.earnedOn', { date: dateText(earnedAt) })} />
        ) : (
          <View className="mt-1 w-full gap-2">
            <View className="flex-row items-center justify-between">
              <Badge icon="lock-closed" label={t('rewards.locked')} />
              <Text variant="labelLarge">{t('rewards.progress', { progress, threshold })}</Text>
            </View>
            <ProgressBar share={progress / threshold} />
          </View>
        )}
      </View>
    </Sheet>
  );
}
