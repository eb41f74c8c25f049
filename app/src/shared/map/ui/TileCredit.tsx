import { PALETTES } from '@hereabouts/contract';
import { Linking } from 'react-native';
import { useTranslation } from '@/shared/i18n';
import { Text, Touchable } from '@/shared/ui';

const YANDEX_MAPS = 'https://yandex.com/maps/';

/** Yandex's terms ask for its mark over its tiles, as a link to its maps. */
export function TileCredit() {
  const { t } = useTranslation();
  const { text, surface, error } = PALETTES.light;
  return (
    <Touchable
      role="link"
      aria-label={t('map.openTileOwner')}
      onPress={() => void Linking.openURL(YANDEX_MAPS)}
      className="-my-2.5 h-11 justify-center"
    >
      <Text
        variant="labelLarge"
        allowFontScaling={false}
        className="overflow-hidden rounded-xs px-2 py-0.5"
        style={{ color: text, backgroundColor: surface }}
      >
        <Text variant="labelLarge" allowFontScaling={false} style={{ color: error }}>
          {t('map.tileOwnerStart')}
        </Text>
        {t('map.tileOwnerEnd')}
      </Text>
    </Touchable>
  );
}
