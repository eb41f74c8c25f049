import { ERROR_STATUS, type ErrorCode } from '@hereabouts/contract';
import { clsx } from 'clsx';
import { View } from 'react-native';
import { ApiError } from '@/shared/api';
import { errorText, useTranslation } from '@/shared/i18n';
import { confirm, haptics, Icon, IconButton, Text, Touchable } from '@/shared/ui';
import { accountDelivery } from '../api/account-delivery';
import { addToDraft } from '../model/drafts';
import type { Outgoing, SendFailure } from '../model/stored-outbox';
import { Bubble } from './Bubble';

export function OutgoingRow({ entry, startsRun }: { entry: Outgoing; startsRun: boolean }) {
  const { t } = useTranslation();
  return (
    <View className={clsx('items-end px-4', startsRun ? 'pt-3' : 'pt-1')}>
      <View className="w-full flex-row items-end justify-end gap-1.5">
        {!entry.failure && (
          <View className="mb-0.5">
            <Icon name="time-outline" size={14} color="quiet" label={t('chat.sending')} />
          </View>
        )}
        <View className="max-w-[80%] shrink">
          <Bubble look={entry.failure ? 'failed' : 'waiting'} body={entry.body} />
        </View>
      </View>
      {entry.failure && <Remedies entry={entry} failure={entry.failure} />}
    </View>
  );
}

const isRefusal = (code: string): code is ErrorCode => code in ERROR_STATUS;

function Remedies({ entry, failure: { code, until } }: { entry: Outgoing; failure: SendFailure }) {
  const { t } = useTranslation();
  const { outbox } = accountDelivery();

  function retry() {
    haptics.tap();
    outbox.retry(entry.clientId);
  }

  function edit() {
    addToDraft(entry.roomId, entry.body);
    outbox.discard(entry.clientId);
  }

  async function discard() {
    const question = { title: t('chat.discardTitle'), confirmLabel: t('chat.discardConfirm'), destructive: true };
    if (!(await confirm(question))) return;
    haptics.warning();
    outbox.discard(entry.clientId);
  }

  return (
    <>
      {isRefusal(code) && (
        <Text role="alert" variant="bodySmall" color="errorText" className="max-w-[80%] pt-1 text-right">
          {code === 'forbidden' ? t('chat.silence.notMember') : errorText(new ApiError(code, { until }))}
        </Text>
      )}
      <View className="flex-row items-center">
        <IconButton icon="trash-outline" size={18} color="quiet" label={t('chat.discard')} onPress={discard} />
        <IconButton icon="create-outline" size={18} color="quiet" label={t('chat.edit')} onPress={edit} />
        <Touchable onPress={retry} className="min-h-[44px] shrink flex-row items-center gap-1 rounded-md pl-2">
          <Icon name="refresh" size={16} color="errorText" />
          <Text variant="labelLarge" color="errorText" className="shrink">
            {t('chat.notSent')}
          </Text>
        </Touchable>
      </View>
    </>
  );
}
