import { DELETED_USERNAME, type Message } from '@hereabouts/contract';
import { clsx } from 'clsx';
import { View } from 'react-native';
import { clockText, useTranslation } from '@/shared/i18n';
import { Avatar, Text, Touchable } from '@/shared/ui';
import type { TextRow } from '../model/chat-rows';
import { Bubble } from './Bubble';

/** A long press selects the text, so it must not count as a press. */
const leaveToSelection = () => undefined;

export function MessageRow({ row, onOpenAuthor }: { row: TextRow; onOpenAuthor: (message: Message) => void }) {
  const { t } = useTranslation();
  const { message, mine, startsRun, endsRun } = row;
  const { author, body } = message;
  const time = clockText(message.createdAt);
  const stamp = endsRun && (
    <Text variant="labelSmall" weight="regular" color="quiet" className="mb-0.5">
      {time}
    </Text>
  );
  const spacing = startsRun ? 'pt-3' : 'pt-1';

  if (mine) {
    return (
      <View className={clsx('flex-row items-end justify-end gap-1.5 px-4', spacing)}>
        {stamp}
        <View className="max-w-[80%] shrink">
          <Bubble look="mine" body={body} />
        </View>
      </View>
    );
  }

  const deleted = author.username === DELETED_USERNAME;
  const name = deleted ? t('chat.deletedUser') : author.username;
  const open = () => onOpenAuthor(message);

  return (
    <View className={clsx('flex-row items-start gap-1.5 pl-3 pr-4', spacing)}>
      <View className="w-11">
        {startsRun && (
          <Touchable
            aria-label={t('people.profileOf', { name })}
            disabled={deleted}
            onPress={open}
            className="h-11 w-11 items-center justify-center rounded-full"
          >
            <Avatar person={author} size={38} />
          </Touchable>
        )}
      </View>
      <View className="flex-1 gap-0.5">
        {startsRun && (
          // The avatar beside it does the same for a keyboard or a screen reader.
          <Text
            variant="labelLarge"
            color="quiet"
            numberOfLines={1}
            onPress={deleted ? undefined : open}
            className="max-w-full self-start"
          >
            {name}
          </Text>
        )}
        <View className="flex-row items-end gap-1.5">
          <Touchable
            aria-label={t('chat.said', { name, body, time })}
            disabled={deleted}
            onPress={open}
            onLongPress={leaveToSelection}
            className="max-w-[86%] shrink rounded-[18px]"
          >
            <Bubble look="theirs" body={body} />
          </Touchable>
          {stamp}
        </View>
      </View>
    </View>
  );
}
