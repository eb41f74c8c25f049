import type { InboxEntry } from '@hereabouts/contract';
import { t, untilText } from '@/shared/i18n';

export function entryText({ kind, room, actor, achievement, until }: InboxEntry, now = Date.now()): string {
  const names = {
    room: room?.name ?? t('inbox.aRoom'),
    actor: actor?.username ?? t('inbox.someone'),
    achievement: achievement?.name ?? t('inbox.anAchievement'),
  };
  if (kind === 'muted' && until && Date.parse(until) > now) {
    return t('inbox.mutedUntil', { ...names, time: untilText(until, now) });
  }
  return t(`inbox.kinds.${kind}`, names);
}

export type Subject =
  { screen: 'Chat' | 'RoomPreview'; roomId: string } | { screen: 'Achievements'; achievementId: string | undefined };

/** What an entry opens: the chat for a member, the way in for someone who may join, and nothing after a ban. */
export function subjectOf({ kind, room, achievement }: InboxEntry): Subject | null {
  if (kind === 'achievement') return { screen: 'Achievements', achievementId: achievement?.id };
  if (!room || kind === 'banned') return null;
  const outsider = kind === 'room_opened' || kind === 'removed' || kind === 'unbanned';
  return { screen: outsider ? 'RoomPreview' : 'Chat', roomId: room.id };
}
