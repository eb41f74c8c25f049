import { LIMITS } from '@hereabouts/contract';
import { useMutation } from '@tanstack/react-query';
import type { PropsWithChildren } from 'react';
import { View } from 'react-native';
import { call, failedWith } from '@/shared/api';
import { errorText, useTranslation } from '@/shared/i18n';
import { updateMe, useMe } from '@/shared/session';
import { Avatar, Banner, Button } from '@/shared/ui';
import { pickAvatar } from '../model/pick-avatar';

async function changeAvatar(action: 'pick' | 'remove') {
  if (action === 'remove') return updateMe(await call('removeAvatar'));
  const body = await pickAvatar();
  if (body) updateMe(await call('setAvatar', { body }));
}

/** The account's photo with its buttons. Children go above the buttons. */
export function AvatarEditor({ children }: PropsWithChildren) {
  const { t } = useTranslation();
  const me = useMe();
  const { mutate, isPending, variables, error } = useMutation({ mutationFn: changeAvatar });
  const megabytes = LIMITS.avatar.bytes / 2 ** 20;

  return (
    <View className="gap-3">
      <View className="flex-row items-center gap-4">
        <Avatar person={me} size={72} />
        <View className="flex-1 gap-1">
          {children}
          <View className="flex-row flex-wrap gap-x-1">
            <Button
              variant="secondary"
              size="small"
              label={t(me.avatarUrl ? 'preferences.changePhoto' : 'preferences.addPhoto')}
              busy={isPending && variables === 'pick'}
              onPress={() => mutate('pick')}
            />
            {me.avatarUrl && (
              <Button
                variant="ghost"
                size="small"
                label={t('preferences.removePhoto')}
                aria-label={t('preferences.removePhotoLabel')}
                busy={isPending && variables === 'remove'}
                onPress={() => mutate('remove')}
              />
            )}
          </View>
        </View>
      </View>
      {error && (
        <Banner
          tone="error"
          text={failedWith(error, 'too_large') ? t('preferences.photoTooLarge', { megabytes }) : errorText(error)}
        />
      )}
    </View>
  );
}
