import type { Achievement } from '@hereabouts/contract';
import { Image } from 'expo-image';
import { serverUrl } from '@/shared/api';

export function BadgeImage({ achievement, size }: { achievement: Achievement; size: number }) {
  const { earnedAt, badgeUrl, lockedBadgeUrl } = achievement;
  const path = earnedAt ? badgeUrl : lockedBadgeUrl;
  return (
    <Image
      source={{ uri: serverUrl(path) }}
      recyclingKey={path}
      accessibilityLabel=""
      style={{ width: size, height: size, opacity: earnedAt ? 1 : 0.55 }}
    />
  );
}
