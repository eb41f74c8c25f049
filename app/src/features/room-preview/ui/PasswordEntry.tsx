import { LIMITS, MINUTE } from '@hereabouts/contract';
import { useRef } from 'react';
import { View, type TextInput } from 'react-native';
import { failedWith } from '@/shared/api';
import { useTranslation } from '@/shared/i18n';
import { failureText } from '@/shared/rooms';
import { Button, TextField } from '@/shared/ui';
import type { Preview } from '../model/use-preview';

type Props = NonNullable<Preview['passwordEntry']> & { action: string; busy: boolean; failure: unknown };

export function PasswordEntry({ password, missing, tried, change, submit, cancel, action, busy, failure }: Props) {
  const { t } = useTranslation();
  const field = useRef<TextInput>(null);
  const tries = failedWith(failure, 'wrong_password') && {
    count: failure.triesLeft ?? 0,
    minutes: LIMITS.passwordTries.lockFor / MINUTE,
  };

  function errorNow(): string | null {
    if (missing) return t('roomPreview.enterPassword');
    if (!failure || !tried) return null;
    return tries ? t('roomPreview.wrongPassword', tries) : failureText(failure);
  }

  return (
    <>
      <TextField
        ref={field}
        password
        autoFocus
        label={t('roomPreview.password')}
        value={password}
        onChangeText={change}
        returnKeyType="go"
        // The keyboard stays up for the next try. The web knows only the older of the two props.
        submitBehavior="submit"
        blurOnSubmit={false}
        onSubmitEditing={submit}
        onKeyPress={({ nativeEvent }) => nativeEvent.key === 'Escape' && cancel()}
        error={errorNow()}
        hint={tries ? t('roomPreview.triesLeft', tries) : undefined}
      />
      <View className="flex-row gap-3">
        <Button size="large" variant="secondary" label={t('common.cancel')} onPress={cancel} className="flex-1" />
        <Button
          size="large"
          label={action}
          busy={busy}
          className="flex-[2]"
          onPress={() => {
            field.current?.focus();
            submit();
          }}
        />
      </View>
    </>
  );
}
