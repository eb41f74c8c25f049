import { View } from 'react-native';
import { useTheme } from '../theme';
import { Badge, Icon } from '../ui';
import { badgesOf, type Badged } from './badges';

type Props = { room: Badged; compact?: boolean; muted?: boolean };

/** The badges alone, for the caller to put in a row. In a list, `compact` makes the password's a bare lock. */
export function RoomBadges({ room, compact = false, muted = false }: Props) {
  const theme = useTheme();
  const badges = badgesOf(room).map((badge) => (muted ? { ...badge, tone: 'neutral' as const } : badge));
  return badges.map(({ kind, ...badge }) =>
    compact && kind === 'password' ? (
      <View key={kind} className="rounded-full p-1" style={{ backgroundColor: theme.tone(badge.tone).fill }}>
        <Icon name="lock-closed" size={12} tone={badge.tone} label={badge.label} />
      </View>
    ) : (
      <Badge key={kind} {...badge} />
    ),
  );
}
