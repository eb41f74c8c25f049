import { LIMITS } from '@hereabouts/contract';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { z } from 'zod';
import { create } from 'zustand';
import { ignore } from '@/shared/ignore';
import { useSession } from '@/shared/session';
import { STORAGE_KEYS } from '@/shared/storage/keys';
import { readStored } from '@/shared/storage/read-stored';

const KEY = STORAGE_KEYS.awaitedCode;
const schema = z.object({ phone: z.string(), sentAt: z.number() });
export type AwaitedCode = z.infer<typeof schema>;

/** Where a code was sent, and when. Stored, as the system may end the app while the user reads the text. */
export const useAwaitedCode = create<AwaitedCode | null>(() => null);

export function awaitCode(phone: string) {
  const awaited = { phone, sentAt: Date.now() };
  useAwaitedCode.setState(awaited, true);
  AsyncStorage.setItem(KEY, JSON.stringify(awaited)).catch(ignore);
}

export function forgetAwaitedCode() {
  useAwaitedCode.setState(null, true);
  AsyncStorage.removeItem(KEY).catch(ignore);
}

export async function restoreAwaitedCode() {
  const stored = await readStored(schema, () => AsyncStorage.getItem(KEY));
  if (!stored) return;
  const usable = !useSession.getState().me && Date.now() - stored.sentAt < LIMITS.code.validFor;
  if (usable) useAwaitedCode.setState(stored, true);
  else forgetAwaitedCode();
}

// Any sign-in ends the wait, in another tab too.
useSession.subscribe(({ me }) => me && useAwaitedCode.getState() && forgetAwaitedCode());
