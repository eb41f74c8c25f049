import sharp from 'sharp';
import { outcome } from './client';
import type { TestServer } from './server';

/** Puts something of every kind that users store into a server, through its API. */
export async function fillWithEverything(server: TestServer) {
  const center = { lat: 51.5, lng: -0.125 };
  const spot = { lat: 51.500_123_45, lng: -0.125_543_21 };
  const person = (username: string, last: number) => server.signUp({ username, phone: `+1201555010${last}`, at: spot });
  const [ana, ben, cleo] = [await person('ana', 0), await person('Ben', 1), await person('cleo', 2)];
  const [dev, gone] = [await person('dev', 3), await person('gone', 4)];
  await ana.call('setAvatar', {
    body: await sharp({ create: { width: 9, height: 9, channels: 3, background: 'red' } })
      .png()
      .toBuffer(),
  });
  await ben.call('setNoticePrefs', { body: { joinLeave: true } });
  const room = await ana.createRoom({
    name: 'Café "Zoë"',
    description: 'Two\nlines',
    venue: 'Hall',
    center,
    password: 'secret',
    guestsAllowed: true,
  });
  for (const joiner of [ben, cleo, gone]) await joiner.join(room, { password: 'secret', asGuest: joiner === cleo });
  await outcome(dev.join(room, { password: 'wrong' }));
  await ana.send(room, 'Tab\tand \\ and 😀', 'first\u2028id');
  const rude = await ben.send(room, 'oh shit');
  await gone.send(room, 'Bye');
  await cleo.call('report', { body: { targetUserId: ben.id, messageId: rude.id, reason: 'other', note: 'Rude' } });
  await cleo.call('block', { params: { userId: ben.id } });
  await ana.call('mute', { params: { id: room.id, userId: ben.id }, body: { minutes: 1440 } });
  await ana.call('ban', { params: { id: room.id, userId: gone.id } });
  await gone.call('deleteMe');
  await dev.call('askSupport', { body: { message: 'What is the password?' } });
  return { ana, room, spot };
}
