import { LIMITS, supportInput } from '@hereabouts/contract';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { create } from 'zustand';
import { call } from '@/shared/api';
import { errorText, useTranslation } from '@/shared/i18n';
import { useStack } from '@/shared/routes';
import { onSignOut } from '@/shared/session';
import { Button, haptics, Header, Screen, TextField, toast } from '@/shared/ui';
import { HelpPageRow } from './ui/HelpPageRow';

/** Outside the screen, so that going back to check something loses nothing. */
const useDraft = create(() => ({ text: '' }));
const setDraft = (text: string) => useDraft.setState({ text });
onSignOut(() => setDraft(''));

export function SupportScreen() {
  const { t } = useTranslation();
  const stack = useStack();
  const { text } = useDraft();
  const [problem, setProblem] = useState<string>();
  const send = useMutation({
    mutationFn: (message: string) => call('askSupport', { body: { message } }),
    onSuccess() {
      setDraft('');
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
          setDraft(next);
        }}
        style={{ height: 160 }}
      />
      <Button size="large" label={t('preferences.supportSend')} busy={send.isPending} onPress={submit} />
      <HelpPageRow />
    </Screen>
  );
}
