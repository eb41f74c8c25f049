import { expect, test } from 'vitest';
import { newPlace, north } from './support';
import { suiteServer } from './support/suite';

const server = suiteServer();

test('one person creates a room, another finds it and joins by password, and they talk', async () => {
  const place = newPlace();
  const [ana, ben] = [await server.signUp({ at: place }), await server.signUp({ at: north(place, 100) })];
  const [anaSocket, benSocket] = [await ana.socket(), await ben.socket()];
  const room = await ana.createRoom({ name: 'Main stage', password: 'open sesame' });

  expect(await ben.nearby()).toMatchObject([{ id: room.id, distanceM: 100, hasPassword: true, myRole: null }]);
  expect(await ben.join(room, { password: 'open sesame' })).toMatchObject({ myRole: 'member', memberCount: 2 });
  await benSocket.ask('room:view', { roomId: room.id });
  await ana.send(room, 'Hello');
  await ben.send(room, 'Hi');

  await anaSocket.settle();
  expect([anaSocket.bodies(), benSocket.bodies()]).toEqual([
    ['Hello', 'Hi'],
    ['Hello', 'Hi'],
  ]);
  expect((await ben.history(room)).messages.map((message) => message.body)).toEqual([
    `${ben.username} joined`,
    'Hello',
    'Hi',
  ]);
  expect((await ana.call('myRooms')).rooms).toMatchObject([{ id: room.id, unread: 1 }]);

  await ben.leave(room);
  await ben.call('deleteMe');
  await server.sweep();
  expect((await ana.history(room)).messages.at(-1)?.body).toBe('deleted user left');
});
