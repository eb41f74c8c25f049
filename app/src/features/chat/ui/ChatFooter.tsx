import type { RoomDetail } from '@hereabouts/contract';
import { useEffect } from 'react';
import { View } from 'react-native';
import { countdownText, useTranslation } from '@/shared/i18n';
import { usePosition, type PositionStatus } from '@/shared/position';
import { Banner, OfflineBanner, useCountdown } from '@/shared/ui';
import { recordRemoval, useRemovals } from '../model/removals';
import { silenceOf } from '../model/silence';
import { Composer } from './Composer';
import { SilenceBanner } from './SilenceBanner';

/** In these a fix is at hand or on its way, and the outbox waits for it. */
const LOCATING: PositionStatus[] = ['checking', 'finding', 'timedOut', 'approximate', 'weak', 'ready'];

/** The composer, under whatever stands in its way. */
export function ChatFooter({ room, hidden }: { room: RoomDetail; hidden: boolean }) {
  const { t } = useTranslation();
  const removal = useRemovals((removals) => removals[room.id]);
  const canLocate = usePosition(({ status }) => LOCATING.includes(status));
  const mutedUntil = useCountdown(room.mutedUntil) > 0 ? room.mutedUntil : null;
  const closesIn = useCountdown(room.closesAt);
  const silence = silenceOf({ room, hidden, removal, mutedUntil, canLocate });
  const closing = room.state === 'open' && room.closesAt !== null;

  // Joining again puts an earlier removal behind you.
  const isMember = room.myRole !== null && !hidden;
  useEffect(() => {
    if (isMember) recordRemoval(room.id, undefined);
  }, [room.id, isMember]);

  return (
    <View className="gap-2 border-t border-border px-3 py-2">
      <OfflineBanner />
      {closing && (
        <Banner
          tone="warning"
          icon="timer-outline"
          text={t('chat.silence.outside')}
          detail={closesIn > 0 ? t('chat.closesIn', { time: countdownText(closesIn) }) : t('chat.closesNow')}
        />
      )}
      {silence && !(closing && silence.kind === 'outside') && <SilenceBanner roomId={room.id} silence={silence} />}
      <Composer roomId={room.id} disabled={silence !== null} />
    </View>
  );
}
