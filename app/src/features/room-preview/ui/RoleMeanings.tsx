import type { Room } from '@hereabouts/contract';
import { View } from 'react-native';
import { useTranslation } from '@/shared/i18n';
import { Badge, Card, IconTile, Text } from '@/shared/ui';

const LOOKS = {
  member: { name: 'ribbon-outline', tone: 'brand' },
  guest: { name: 'ticket-outline', tone: 'info' },
} as const;

/** What a member and a guest can each do. A room that takes no guests does not speak of them. */
export function RoleMeanings({ room }: { room: Room }) {
  const { t } = useTranslation();
  const roles = room.guestsAllowed || room.myRole === 'guest' ? (['member', 'guest'] as const) : (['member'] as const);

  return (
    <Card padded={false} className="gap-3 px-4 py-3">
      {roles.map((role) => (
        <View key={role} className="flex-row items-center gap-3">
          <IconTile {...LOOKS[role]} />
          <View className="flex-1">
            <Text variant="titleSmall">{t(`roomPreview.roles.${role}`)}</Text>
            <Text variant="bodySmall" color="quiet">
              {t(`roomPreview.roles.${role}Means`)}
            </Text>
          </View>
          {room.myRole === role && <Badge tone="success" label={t('roomPreview.roles.yours')} />}
        </View>
      ))}
    </Card>
  );
}
