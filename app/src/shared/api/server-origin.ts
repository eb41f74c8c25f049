import Constants from 'expo-constants';

function findOrigin(): string {
  const configured = process.env.EXPO_PUBLIC_SERVER_URL;
  if (configured) return configured.replace(/\/+$/, '');
  // In development the server runs on the computer that serves the bundle.
  const host = __DEV__ && Constants.expoConfig?.hostUri?.replace(/:\d+$/, '');
  return host ? `http://${host}:${process.env.EXPO_PUBLIC_SERVER_PORT ?? 3000}` : '';
}

/** Empty in a release build that was given no address. */
export const serverOrigin = findOrigin();
