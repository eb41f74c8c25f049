import { HOUR, LIMITS, MINUTE } from '@hereabouts/contract';
import { untilText, useTranslation } from '@/shared/i18n';
import { askForLocation, usePosition } from '@/shared/position';
import { useStack } from '@/shared/routes';
import { Banner } from '@/shared/ui';
import type { Silence } from '../model/silence';

export function SilenceBanner({ roomId, silence }: { roomId: string; silence: Silence }) {
  const { t } = useTranslation();
  const stack = useStack();
  const toNearby = { label: t('chat.toNearby'), onPress: () => stack.popTo('Tabs', { screen: 'Nearby' }) };
  // Nearby explains every other reason for having no location, and how to mend it.
  const unasked = usePosition(({ status }) => status === 'unasked');
  const turnOn = { label: t('chat.turnOn'), onPress: unasked ? () => void askForLocation() : toNearby.onPress };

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
      return <Banner tone="warning" icon="location-outline" text={t('chat.silence.noLocation')} action={turnOn} />;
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
