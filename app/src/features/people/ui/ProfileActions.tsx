import type { PublicProfile } from '@hereabouts/contract';
import { View } from 'react-native';
import { errorText, useTranslation } from '@/shared/i18n';
import { useMe } from '@/shared/session';
import { Banner, Button, confirm, haptics, toast } from '@/shared/ui';
import { useSetBlocked } from '../api/profile';
import { closeProfile } from '../model/open-profile';

export function ProfileActions({ profile, onReport }: { profile: PublicProfile; onReport: () => void }) {
  const { t } = useTranslation();
  const me = useMe();
  const setBlocked = useSetBlocked(profile.id);
  const { username: name, blocked } = profile;
  if (profile.id === me.id) return null;

  async function toggleBlock() {
    const question = {
      title: t('people.blockTitle', { name }),
      message: t('people.blockMessage'),
      confirmLabel: t('people.block'),
      destructive: true,
    };
    if (!blocked && !(await confirm(question))) return;
    setBlocked.mutate(!blocked, {
      onError: haptics.error,
      onSuccess() {
        (blocked ? haptics.success : haptics.warning)();
        toast(t(blocked ? 'people.unblocked' : 'people.blocked', { name }));
        closeProfile();
      },
    });
  }

  return (
    <>
      {setBlocked.error && <Banner tone="error" text={errorText(setBlocked.error)} />}
      <View className="mt-1 flex-row gap-2">
        <Button
          variant="secondary"
          icon="ban-outline"
          label={t(blocked ? 'people.unblock' : 'people.block')}
          busy={setBlocked.isPending}
          onPress={toggleBlock}
          className="flex-1"
        />
        <Button
          variant="secondary"
          icon="flag-outline"
          label={t('people.report')}
          onPress={onReport}
          className="flex-1"
        />
      </View>
    </>
  );
}
