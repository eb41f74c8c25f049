import { Modal, View } from 'react-native';
import { create } from 'zustand';
import { useTranslation } from '../i18n';
import { Button } from './Button';
import type { Question } from './confirm';
import { Text } from './Text';

type Pending = Question & { resolve: (agreed: boolean) => void };

const usePending = create<{ pending: Pending | null }>(() => ({ pending: null }));

function answer(agreed: boolean) {
  usePending.getState().pending?.resolve(agreed);
  usePending.setState({ pending: null });
}

export const withdrawQuestion = () => answer(false);

export function confirm(question: Question): Promise<boolean> {
  withdrawQuestion();
  return new Promise((resolve) => usePending.setState({ pending: { ...question, resolve } }));
}

export function ConfirmHost() {
  const { t } = useTranslation();
  const { pending } = usePending();
  if (!pending) return null;
  const { title, message, confirmLabel, cancelLabel, destructive } = pending;
  return (
    <Modal transparent aria-label={title} onRequestClose={() => answer(false)}>
      <View className="flex-1 items-center justify-center bg-black/50 p-6">
        <View className="w-full max-w-[400px] gap-2 rounded-xl border border-border bg-surface p-5">
          <Text role="heading" variant="titleLarge">
            {title}
          </Text>
          {message && <Text color="quiet">{message}</Text>}
          <View className="mt-3 flex-row flex-wrap gap-2">
            <Button
              variant="secondary"
              label={cancelLabel ?? t('common.cancel')}
              className="grow"
              onPress={() => answer(false)}
            />
            <Button
              variant={destructive ? 'danger' : 'primary'}
              label={confirmLabel}
              className="grow"
              onPress={() => answer(true)}
            />
          </View>
        </View>
      </View>
    </Modal>
  );
}
