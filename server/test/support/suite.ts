import type { RouteInput, Routes } from '@hereabouts/contract';
import { afterAll, beforeAll } from 'vitest';
import { newPlace } from './places';
import { startTestServer, type TestServer, type TestServerOptions } from './server';

/** One server for a file's tests, with its clock frozen. The object is filled in before the first test. */
export function suiteServer(options?: TestServerOptions): TestServer {
  const server = {} as TestServer;
  beforeAll(async () => {
    Object.assign(server, await startTestServer(options));
    server.clock.freeze();
  });
  afterAll(() => server.close());
  return server;
}

/** A room in a new place, with its creator, a member, and a visitor who is inside but has not joined. */
export async function roomScene(server: TestServer, terms: Partial<RouteInput<Routes['createRoom']>['body']> = {}) {
  const at = newPlace();
  const [creator, member, visitor] = await Promise.all([
    server.signUp({ at }),
    server.signUp({ at }),
    server.signUp({ at }),
  ]);
  const room = await creator.createRoom(terms);
  await member.join(room, { password: terms.password });
  return { at, room, creator, member, visitor };
}
