import { useController, useWatch } from 'react-hook-form';
import { View } from 'react-native';
import { useTranslation } from '@/shared/i18n';
import { AccessFields, type Access } from '@/shared/rooms';
import { useMe } from '@/shared/session';
import { SwitchRow } from '@/shared/ui';
import type { RoomFormState } from '../model/use-room-form';

const SWITCHES = ['locked', 'guestsAllowed', 'guestsSkipPassword'] as const;

export function AccessSection({ form: { control, setValue } }: Pick<RoomFormState, 'form'>) {
  const { t } = useTranslation();
  const me = useMe();
  const [locked, guestsAllowed, guestsSkipPassword, adult] = useWatch({ control, name: [...SWITCHES, 'adult'] });
  const {
    field: { ref, value: password, onChange },
    fieldState,
  } = useController({ control, name: 'password' });

  function change(access: Access) {
    for (const name of SWITCHES) setValue(name, access[name], { shouldDirty: true });
    if (access.password !== password) onChange(access.password);
  }

  return (
    <View>
      <AccessFields
        value={{ locked, password, guestsAllowed, guestsSkipPassword }}
        onChange={change}
        passwordRef={ref}
        passwordError={fieldState.error?.message}
      />
      {me.adult && (
        <SwitchRow
          label={t('createRoom.adult')}
          hint={t('createRoom.adultHint')}
          value={adult}
          onChange={(value) => setValue('adult', value, { shouldDirty: true })}
        />
      )}
    </View>
  );
}
