import { View } from 'react-native';
import { useTheme } from '../theme';
import { Badge, Icon } from '../ui';
import { badgesOf, type Badged } from './badges';

/** The badges alone, for the caller to put in a row. In a list, `compact` makes the password's a bare lock. */
export function RoomBadges({ room, compact = false }: { room: Badged; compact?: boolean }) {
  const theme = useTheme();
  return badgesOf(room).map(({ kind, ...badge }) =>
    compact && kind === 'password' ? (
      <View key={kind} className="rounded-full p-1" style={{ backgroundColor: theme.tone(badge.tone).fill }}>
        <Icon name="lock-closed" size={12} tone={badge.tone} label={badge.label} />
      </View>
    ) : (
      <Badge key={kind} {...badge} />
    ),
  );
}
