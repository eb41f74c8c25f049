import { randomInt } from 'node:crypto';
import type { EventInput, Fix, LatLng, RouteInput, Routes, TokenPair } from '@hereabouts/contract';
import { httpClient, type Call, type Failure } from './client';
import { openSocket, type TestSocket } from './socket';

export const TEST_CODE = '123456';

let peopleMade = randomInt(5_000_000);
export const newPhone = () => `+1201${2_000_000 + peopleMade++}`;

export type PersonOptions = {
  phone?: string;
  /** Null leaves the profile unset. */
  username?: string | null;
  birthYear?: number;
  /** Where they ping from at the start. */
  at?: Fix;
};

type NewRoom = Partial<RouteInput<Routes['createRoom']>['body']>;
type RoomRef = { id: string };

/** Signs someone up through the public API, with the fixed test code. `url` is read for each call, so it can move. */
export async function signUp(url: () => string, options: PersonOptions = {}) {
  const { phone = newPhone(), birthYear = 1990 } = options;
  const username = options.username === undefined ? `person_${phone.slice(-7)}` : options.username;
  /** The text of everything that the server has sent them. */
  const received: string[] = [];
  const keep = (text: string) => void received.push(text);
  const anonymous = httpClient(url, undefined, keep);

  await anonymous('requestCode', { body: { phone } });
  const { me, ...first } = await anonymous('verifyCode', { body: { phone, code: TEST_CODE } });
  const tokens: TokenPair = first;
  const callOnce = httpClient(url, () => tokens.accessToken, keep);

  /** Tests move the clock past a token's life, so this refreshes once, as the app does. */
  async function withFreshToken<Result>(attempt: () => Promise<Result>): Promise<Result> {
    try {
      return await attempt();
    } catch (error) {
      if ((error as Failure).code !== 'unauthorized') throw error;
      Object.assign(tokens, await anonymous('refresh', { body: { refreshToken: tokens.refreshToken } }));
      return attempt();
    }
  }

  const call: Call = (name, input) => withFreshToken(() => callOnce(name, input));
  const connect = (to = url()) => withFreshToken(() => openSocket(to, tokens.accessToken, keep));
  let position = options.at;
  let own: Promise<TestSocket> | undefined;

  /** Their own socket, opened again if it has closed. */
  async function socket(): Promise<TestSocket> {
    const current = own;
    const open = await current?.catch(() => undefined);
    if (open?.socket.connected) return open;
    if (own === current) own = connect();
    return own as Promise<TestSocket>;
  }

  function where(): Fix {
    if (!position) throw new Error('This person has no position');
    return position;
  }

  const person = {
    id: me.id,
    username: username as string,
    phone,
    birthYear,
    tokens,
    received,
    call,
    connect,
    socket,
    /** Pings from a new position, or again from the last. */
    ping: (fix: Fix = where()) => call('ping', { body: (position = fix) }),
    nearby: async (fix: Fix = where()) => (await call('nearby', { body: (position = fix) })).rooms,
    createRoom: (room: NewRoom = {}) =>
      call('createRoom', { body: { name: 'A room', radiusM: 200, center: where() as LatLng, ...room } }),
    join: ({ id }: RoomRef, body: Omit<EventInput<'room:join'>, 'roomId'> = {}) =>
      call('join', { params: { id }, body }),
    leave: ({ id }: RoomRef) => call('endMembership', { params: { id, userId: me.id } }),
    room: ({ id }: RoomRef) => call('room', { params: { id } }),
    history: ({ id }: RoomRef, query: RouteInput<Routes['messages']>['query'] = {}) =>
      call('messages', { params: { id }, query }),
    send: async ({ id }: RoomRef, body: string, clientId?: string) =>
      (await (await socket()).ask('message:send', { roomId: id, body, clientId })).message,
  };

  if (username !== null && me.username === null && me.status === 'active')
    await call('setProfile', { body: { username, birthYear } });
  if (position) await person.ping();
  return person;
}

export type TestPerson = Awaited<ReturnType<typeof signUp>>;
