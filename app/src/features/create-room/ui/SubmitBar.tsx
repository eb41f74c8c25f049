import { LIMITS } from '@hereabouts/contract';
import { failedWith } from '@/shared/api';
import { useTranslation } from '@/shared/i18n';
import { failureText } from '@/shared/rooms';
import { Banner, Button } from '@/shared/ui';
import type { RoomFormState } from '../model/use-room-form';

export function SubmitBar({ failure, busy, submit }: RoomFormState) {
  const { t } = useTranslation();
  const tooMany =
    failedWith(failure, 'limit_reached') && t('createRoom.tooMany', { count: LIMITS.openRoomsPerCreator });
  return (
    <>
      {failure && <Banner tone="error" text={tooMany || failureText(failure)} />}
      <Button size="large" label={t('createRoom.submit')} busy={busy} onPress={submit} />
    </>
  );
}
