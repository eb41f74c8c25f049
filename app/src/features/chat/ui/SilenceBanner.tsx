import { HOUR, LIMITS, MINUTE } from '@hereabouts/contract';
import { untilText, useTranslation } from '@/shared/i18n';
import { useStack } from '@/shared/routes';
import { Banner } from '@/shared/ui';
import type { Silence } from '../model/silence';

export function SilenceBanner({ roomId, silence }: { roomId: string; silence: Silence }) {
  const { t } = useTranslation();
  const stack = useStack();
  const toNearby = { label: t('chat.toNearby'), onPress: () => stack.popTo('Tabs', { screen: 'Nearby' }) };

  switch (silence.kind) {
    case 'muted':
      return (
        <Banner
          tone="warning"
          icon="volume-mute-outline"
          text={t('errors.mutedUntil', { time: untilText(silence.until) })}
        />
      );
    case 'closed':
      return (
        <Banner
          tone="neutral"
          icon="moon-outline"
          text={t('chat.silence.closed')}
          detail={t(`chat.closedBecause.${silence.reason ?? 'manual'}`, {
            silentHours: LIMITS.closeAfterSilence / HOUR,
            keptHours: LIMITS.closedRoomKeptFor / HOUR,
          })}
        />
      );
    case 'outside':
      return (
        <Banner
          tone="warning"
          icon="walk-outline"
          text={t('chat.silence.outside')}
          detail={t('chat.outsideDetail', { minutes: LIMITS.readAfterLeavingBoundary / MINUTE })}
        />
      );
    case 'noLocation':
      return <Banner tone="warning" icon="location-outline" text={t('chat.silence.noLocation')} action={toNearby} />;
    case 'removed':
    case 'notMember':
      return (
        <Banner
          tone="neutral"
          icon="exit-outline"
          text={t(`chat.silence.${silence.kind}`)}
          action={{
            label: t(silence.kind === 'removed' ? 'chat.joinAgain' : 'chat.viewRoom'),
            onPress: () => stack.replace('RoomPreview', { roomId }),
          }}
        />
      );
    case 'banned':
    case 'gone':
      return <Banner tone="error" icon="ban-outline" text={t(`chat.silence.${silence.kind}`)} action={toNearby} />;
  }
}
