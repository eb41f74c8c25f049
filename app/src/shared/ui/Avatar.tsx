import { DELETED_USERNAME, type Tone } from '@hereabouts/contract';
import { Image } from 'expo-image';
import { StyleSheet, View } from 'react-native';
import { serverUrl } from '../api/client';
import { useTheme } from '../theme';
import { Icon } from './Icon';
import { Text } from './Text';

const NAME_TONES: Tone[] = ['brand', 'info', 'success', 'warning', 'neutral'];

const toneOf = (name: string): Tone =>
  NAME_TONES[Array.from(name).reduce((sum, letter) => sum + letter.charCodeAt(0), 0) % NAME_TONES.length] ?? 'neutral';

type Props = { person: { username: string | null; avatarUrl: string | null }; size?: number };

/** Decoration beside a name. The initial shows until the photo loads, and if it fails to. */
export function Avatar({ person: { username, avatarUrl }, size = 40 }: Props) {
  const name = username === DELETED_USERNAME ? null : username;
  const tone = name ? toneOf(name) : 'neutral';
  const { fill, ink } = useTheme().tone(tone);
  return (
    <View
      aria-hidden
      className="items-center justify-center overflow-hidden rounded-full"
      style={{ width: size, height: size, backgroundColor: fill }}
    >
      {name ? (
        <Text
          weight="bold"
          allowFontScaling={false}
          style={{ color: ink, fontSize: size * 0.42, lineHeight: size * 0.6 }}
        >
          {name.charAt(0).toUpperCase()}
        </Text>
      ) : (
        <Icon name="person" size={size / 2} tone={tone} />
      )}
      {avatarUrl && (
        <Image
          source={{ uri: serverUrl(avatarUrl) }}
          recyclingKey={avatarUrl}
          accessibilityLabel=""
          style={StyleSheet.absoluteFill}
        />
      )}
    </View>
  );
}
