import { HOUR, MINUTE } from '@hereabouts/contract';
import { expect, onTestFinished, test } from 'vitest';
import { startTestServer } from '../server/test/support';
import { bringCrowd } from './crowd';
import { SAMPLE_ROOMS } from './samples';

test('the sample rooms stay open for hours, and open again after the computer has slept', async () => {
  const server = await startTestServer();
  const crowd = await bringCrowd(server.url);
  onTestFinished(() => {
    crowd.leave();
    return server.close();
  });

  async function roomsAfter(time) {
    server.clock.advance(time);
    await server.sweep();
    for (let turn = 0; turn < SAMPLE_ROOMS.length; turn++) await crowd.chatOnce();
    const [counts] = await server.sql`
      select count(*)::int as made, count(*) filter (where closed_at is null)::int as open from rooms`;
    return counts;
  }

  const all = SAMPLE_ROOMS.length;
  expect(await roomsAfter(70 * MINUTE)).toEqual({ made: all, open: all });
  expect(await roomsAfter(70 * MINUTE)).toEqual({ made: all, open: all });
  expect(await roomsAfter(8 * HOUR)).toEqual({ made: 2 * all, open: all });
}, 240_000);
