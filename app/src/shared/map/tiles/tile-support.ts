import Constants from 'expo-constants';
import { Platform } from 'react-native';

/** An Android build without the platform's own maps key crashes when it mounts a map, whoever serves the tiles. */
export const canDrawTiles = (): boolean =>
  Platform.OS !== 'android' || Constants.expoConfig?.extra?.hasAndroidMapsKey === true;

/** react-native-maps reports no tile errors. A captive portal answers 200 too, but not with an image. */
export const tileLoads = (url: string): Promise<boolean> =>
  fetch(url).then(
    ({ ok, headers }) => ok && (headers.get('content-type')?.startsWith('image/') ?? false),
    () => false,
  );
