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
    <View className={clsx('px-4', spacing)}>
      {startsRun && (
        // The bubble is drawn over the corner below the name, so that avatar and name make one full-size target.
        <Touchable
          aria-label={t('people.profileOf', { name })}
          disabled={deleted}
          onPress={open}
          className="-mb-6 max-w-full flex-row gap-2.5 self-start rounded-md"
        >
          <Avatar person={author} size={38} />
          <Text variant="labelLarge" color="quiet" numberOfLines={1} className="shrink pb-6">
            {name}
          </Text>
        </Touchable>
      )}
      <View className={clsx('ml-12 flex-row items-end gap-1.5', startsRun && 'mt-0.5')}>
        <Touchable
          aria-label={t('chat.said', { name, body, time })}
          disabled={deleted}
          onPress={open}
          onLongPress={leaveToSelection}
          className="max-w-[80%] shrink rounded-[18px]"
        >
          <Bubble look="theirs" body={body} />
        </Touchable>
        {stamp}
      </View>
    </View>
  );
}
