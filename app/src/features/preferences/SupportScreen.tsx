import { LIMITS, supportInput } from '@hereabouts/contract';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { call } from '@/shared/api';
import { errorText, useTranslation } from '@/shared/i18n';
import { useStack } from '@/shared/routes';
import { keepText, useKeptText } from '@/shared/session';
import { Button, haptics, Header, Screen, TextField, toast } from '@/shared/ui';
import { HelpPageRow } from './ui/HelpPageRow';

const DRAFT_KEY = 'supportDraft';

export function SupportScreen() {
  const { t } = useTranslation();
  const stack = useStack();
  const text = useKeptText(DRAFT_KEY);
  const [problem, setProblem] = useState<string>();
  const send = useMutation({
    mutationFn: (message: string) => call('askSupport', { body: { message } }),
    onSuccess() {
      keepText(DRAFT_KEY, '');
      haptics.success();
      toast(t('preferences.supportSent'));
      if (stack.isFocused()) stack.goBack();
    },
    onError: (error) => setProblem(errorText(error)),
  });

  function submit() {
    const { data, error } = supportInput.safeParse(text);
    setProblem(error?.issues[0]?.message);
    if (data) send.mutate(data);
  }

  return (
    <Screen form header={<Header title={t('preferences.support')} />}>
      <TextField
        multiline
        label={t('preferences.supportMessage')}
        hint={t('preferences.supportHint')}
        error={problem}
        max={LIMITS.supportRequest.max}
        value={text}
        onChangeText={(next) => {
          setProblem(undefined);
          keepText(DRAFT_KEY, next);
        }}
        style={{ height: 160 }}
      />
      <Button size="large" label={t('preferences.supportSend')} busy={send.isPending} onPress={submit} />
      <HelpPageRow />
    </Screen>
  );
}
