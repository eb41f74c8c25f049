import type { Message } from '@hereabouts/contract';
import { FlashList } from '@shopify/flash-list';
import { useEffect, useEffectEvent, type PropsWithChildren, type ReactElement } from 'react';
import { View } from 'react-native';
import { useTranslation } from '@/shared/i18n';
import { Button, Chip } from '@/shared/ui';
import { useReadingOrder } from '@/shared/ui/use-reading-order';
import type { ChatRow } from '../model/chat-rows';
import { MessageRow } from './MessageRow';
import { DayPill, LinesNote } from './NoteRows';
import { OutgoingRow } from './OutgoingRow';
import { useFollowing } from './use-following';

type Props = {
  rows: ChatRow[];
  loading: boolean;
  footer: ReactElement;
  onOpenAuthor: (message: Message) => void;
  /** Given while there is more to page back to. */
  onLoadOlder?: () => void;
  /** Called as rows arrive while the reader is at the end. */
  onFollow: () => void;
  /** Called when the reader scrolls back. What it returns is called when they are at the end again. */
  onAway: () => () => void;
};

const FROM_THE_END = { startRenderingFromBottom: true };
const keyOf = ({ key }: ChatRow) => key;
const typeOf = (row: ChatRow) => (row.type === 'text' && row.mine ? 'mine' : row.type);

function contentOf(row: ChatRow, onOpenAuthor: Props['onOpenAuthor']) {
  switch (row.type) {
    case 'day':
      return <DayPill at={row.at} />;
    case 'lines':
      return <LinesNote joined={row.joined} left={row.left} />;
    case 'text':
      return <MessageRow row={row} onOpenAuthor={onOpenAuthor} />;
    case 'outgoing':
      return <OutgoingRow entry={row.entry} startsRun={row.startsRun} />;
  }
}

function Cell({ index, children }: PropsWithChildren<{ index: number }>) {
  return <View ref={useReadingOrder(index)}>{children}</View>;
}

export function MessageList({ rows, loading, footer, onOpenAuthor, onLoadOlder, onFollow, onAway }: Props) {
  const { t } = useTranslation();
  const { listProps, onFrameLayout, covered, atStart, away, unseen, follow } = useFollowing(rows, onFollow);
  const reportAway = useEffectEvent(onAway);
  useEffect(() => (away ? reportAway() : undefined), [away]);

  return (
    <View className="flex-1" onLayout={onFrameLayout}>
      {!covered && (
        <FlashList
          testID="message-list"
          // A list of only your own messages has nothing else by which a keyboard could scroll it.
          tabIndex={0}
          data={rows}
          renderItem={({ item, index }) => <Cell index={index}>{contentOf(item, onOpenAuthor)}</Cell>}
          keyExtractor={keyOf}
          getItemType={typeOf}
          maintainVisibleContentPosition={FROM_THE_END}
          onStartReached={onLoadOlder}
          onStartReachedThreshold={1}
          ListFooterComponent={footer}
          keyboardShouldPersistTaps="handled"
          {...listProps}
        />
      )}
      {atStart && onLoadOlder && (
        // Over the list: as its header, it would give way to a row not yet measured, and the rest would jump.
        <View className="absolute inset-x-0 top-1 items-center" style={{ pointerEvents: 'box-none' }}>
          <Button variant="secondary" size="small" label={t('chat.earlier')} busy={loading} onPress={onLoadOlder} />
        </View>
      )}
      {away && (
        <View className="absolute inset-x-0 bottom-1 items-center" style={{ pointerEvents: 'box-none' }}>
          <Chip
            role="button"
            icon="arrow-down"
            selected={unseen > 0}
            label={unseen > 0 ? t('chat.newMessages', { count: unseen }) : t('chat.latest')}
            onPress={follow}
          />
        </View>
      )}
    </View>
  );
}
