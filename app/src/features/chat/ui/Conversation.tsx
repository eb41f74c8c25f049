import type { Message, RoomDetail } from '@hereabouts/contract';
import { View } from 'react-native';
import { openProfile } from '@/features/people';
import { failedWith } from '@/shared/api';
import { useTranslation } from '@/shared/i18n';
import { Button, EmptyState, ErrorState, LoadingState } from '@/shared/ui';
import { accountDelivery } from '../api/account-delivery';
import { useChatRows } from '../api/use-chat-rows';
import { isBehind } from '../model/timeline';
import { MessageList } from './MessageList';
import { Note } from './NoteRows';

/** A room's messages, or the reason why there are none to show. */
export function Conversation({ room, isMember }: { room: RoomDetail; isMember: boolean }) {
  const { t } = useTranslation();
  const { rows, timeline, error, isFetching, refetch } = useChatRows(room.id);
  const { history } = accountDelivery();

  if (rows.length === 0 && !timeline?.hasOlder) {
    if (!isMember) return <EmptyState icon="lock-closed-outline" title={t('chat.membersOnly')} />;
    if (failedWith(error, 'outside')) return <EmptyState icon="walk-outline" title={t('chat.unreadable')} />;
    if (!timeline) return error ? <ErrorState error={error} onRetry={() => refetch()} /> : <LoadingState />;
    const line = room.state === 'open' ? t('chat.emptyLine') : undefined;
    return <EmptyState icon="chatbubbles-outline" title={t('chat.emptyTitle')} line={line} />;
  }

  // Only a member can report a message; anyone can still report its author.
  const openAuthor = ({ id, author, body }: Message) =>
    openProfile({ userId: author.id, ...(isMember && { roomId: room.id, messageId: id, quote: body }) });
  const loadOlder = isMember && timeline?.hasOlder ? () => void history.loadOlder(room.id) : undefined;
  const paused = room.state === 'open' && room.inside === false && timeline && isBehind(timeline) && !isFetching;

  return (
    <MessageList
      rows={rows}
      onOpenAuthor={openAuthor}
      onLoadOlder={loadOlder}
      onFollow={() => history.trim(room.id)}
      onAway={() => history.keepPlace(room.id)}
      loading={isFetching}
      footer={
        <View className="pb-3">
          {isMember && paused && <Note text={t('chat.paused')} />}
          {isMember && !timeline && error && (
            <Button variant="ghost" size="small" label={t('chat.earlier')} onPress={() => void refetch()} />
          )}
        </View>
      }
    />
  );
}
