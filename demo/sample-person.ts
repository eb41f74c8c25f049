import type { LatLng, TokenPair } from '@hereabouts/contract';
import { createClient } from '../app/src/shared/api/create-client';
import { createConnection } from '../app/src/shared/realtime/create-connection';

/** A range that the UK keeps for fiction. */
const phoneOf = (serial: number) => `+447700900${String(serial).padStart(3, '0')}`;

/** Signs up through the public API with the app's own client, which also keeps the session and the socket alive. */
export async function signUp(url: string, username: string, serial: number) {
  let stored: TokenPair | null = null;
  const vault = { read: async () => stored, write: async (pair: TokenPair | null) => void (stored = pair) };
  const { call, tokens } = createClient({ baseUrl: url, vault });

  const phone = phoneOf(serial);
  const { testCode } = await call('hostSettings');
  await call('requestCode', { body: { phone } });
  const { accessToken, refreshToken } = await call('verifyCode', { body: { phone, code: testCode ?? '' } });
  await tokens.keep({ accessToken, refreshToken });
  await call('setProfile', { body: { username, birthYear: 1970 + (serial % 30) } });

  const connection = createConnection({ url, tokens });
  await new Promise((connected) => {
    connection.onChange(connected);
    connection.open();
  });

  return {
    call,
    goTo: (place: LatLng) => call('ping', { body: place }),
    say: (roomId: string, body: string) => connection.ask('message:send', { roomId, body }),
    hangUp: connection.close,
  };
}

export type SamplePerson = Awaited<ReturnType<typeof signUp>>;
