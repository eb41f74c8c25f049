import AsyncStorage from '@react-native-async-storage/async-storage';
import * as SecureStore from 'expo-secure-store';
import { ME } from '../../../test/render';
import { queryClient, queryKeys } from '../api';
import { STORAGE_KEYS } from '../storage/keys';
import { chooseTheme } from '../theme';
import { accountStorage } from './account-storage';
import { beginSession, endSession, onSignOut, restoreSession, updateMe, useSession } from './session';

const TOKENS = { accessToken: 'access', refreshToken: 'refresh' };

async function relaunch() {
  useSession.setState({ restored: false, me: null });
  await restoreSession();
  return useSession.getState().me;
}

beforeEach(() => beginSession({ ...TOKENS, me: ME }));

test('a session outlives the app, with its tokens in secure storage only', async () => {
  expect(await relaunch()).toEqual(ME);
  expect(JSON.parse(await SecureStore.getItemAsync(STORAGE_KEYS.tokens))).toEqual(TOKENS);
  expect(JSON.stringify(await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()))).not.toContain('refresh');
});

test('tokens that the keychain kept through a reinstall are discarded', async () => {
  await AsyncStorage.clear();
  expect(await relaunch()).toBeNull();
  expect(await SecureStore.getItemAsync(STORAGE_KEYS.tokens)).toBeNull();
});

test('damaged storage opens as signed out', async () => {
  await SecureStore.setItemAsync(STORAGE_KEYS.tokens, '{"accessToken":');
  expect(await relaunch()).toBeNull();
  expect(useSession.getState().restored).toBe(true);
});

test("signing out erases what is the account's, even if written late, and keeps the theme", async () => {
  chooseTheme('dark');
  await accountStorage.setItem('outbox', '["hello"]');
  queryClient.setQueryData(queryKeys.myRooms, { rooms: [] });
  const stop = onSignOut(() => accountStorage.setItem('draft', 'late'));
  await endSession();
  stop();
  updateMe(ME);
  expect(await AsyncStorage.getAllKeys()).toEqual([STORAGE_KEYS.theme]);
  expect(queryClient.getQueryData(queryKeys.myRooms)).toBeUndefined();
  expect(useSession.getState().me).toBeNull();
});
