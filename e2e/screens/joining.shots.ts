import { button, expect, moveTo, newPlace, north, shoot, test } from '../support';
import { barButtons, joinBar, lockOut, PASSWORD, previewScene, textbox, tryPassword } from '../support/joining';
import { roomsAround, shown, tiledTest } from '../support/maps';

const FESTIVAL = {
  name: 'Main stage crowd',
  venue: 'Riverside Park',
  description: 'Set times, lost friends and where the short queues are. Be kind, and keep ticket sales out of here.',
  radiusM: 300,
};

test('the preview of an open room', async ({ server, openApp }) => {
  const { page, at, creator, visitor, room } = await previewScene(server, openApp, {
    ...FESTIVAL,
    guestsAllowed: true,
  });
  await shoot(page, 'preview-open');
  await moveTo(page, north(at, 340));
  await expect(joinBar(page)).toContainText('You are outside');
  await shoot(page, 'preview-outside');
  await moveTo(page, north(at, 60));
  await expect(button(page, 'Join')).toBeEnabled();
  await page.context().setOffline(true);
  await expect(joinBar(page)).toContainText('You are offline');
  await shoot(page, 'preview-offline');
  await page.context().setOffline(false);
  await visitor.ping();
  await visitor.join(room, { asGuest: true });
  await expect(button(page, 'Become a member')).toBeEnabled();
  await shoot(page, 'preview-guest');
  await visitor.join(room);
  await creator.call('closeRoom', { params: { id: room.id } });
  await expect(shown(page, 'room-preview')).toContainText('Closed');
  await expect(barButtons(page)).toHaveText([/Open/]);
  await shoot(page, 'preview-member-closed');
});

test('the preview of a password room', async ({ server, openApp }) => {
  const terms = { ...FESTIVAL, password: PASSWORD, guestsAllowed: true, guestsSkipPassword: true, adult: true };
  const { page, visitor, room } = await previewScene(server, openApp, terms);
  await shoot(page, 'preview-password');
  await button(page, 'Join with password').click();
  await tryPassword(page, 'a guess');
  await expect(joinBar(page)).toContainText('4 tries left');
  await shoot(page, 'preview-wrong-password');
  // A right password starts the count again.
  await visitor.join(room, { password: PASSWORD });
  await visitor.leave(room);
  await page.reload();
  await button(page, 'Join with password').click();
  await lockOut(page);
  await shoot(page, 'preview-locked');
});

test('the preview beside the list, and of a room that has gone', async ({ server, openApp }) => {
  const terms = { name: 'Ночной рынок, night market at north exit', password: PASSWORD, guestsAllowed: true };
  const { page, creator, room } = await previewScene(server, openApp, terms, { size: 'wide' });
  await shoot(page, 'preview-panel', ['wide']);
  await creator.call('closeRoom', { params: { id: room.id } });
  await expect(joinBar(page)).toContainText('No longer open');
  await shoot(page, 'preview-panel-gone', ['wide']);
  await page.goto(`rooms/${room.id}`);
  await expect(page.getByText('This room is not available')).toBeVisible();
  await shoot(page, 'preview-unavailable');
});

test('the preview of a room that cannot be joined', async ({ server, openApp }) => {
  const { page, creator, visitor, room } = await previewScene(server, openApp, FESTIVAL);
  const unplaced = await openApp(visitor, { path: `rooms/${room.id}` });
  await button(unplaced, 'Your location is needed').waitFor();
  await shoot(unplaced, 'preview-no-position');

  async function joinAfter(joining, change) {
    await joining.route('**/memberships', (route) => change().then(() => route.continue()));
    await button(joining, 'Join').click();
  }
  await joinAfter(page, async () => {
    await visitor.join(room);
    await creator.call('ban', { params: { id: room.id, userId: visitor.id } });
  });
  await button(page, 'You are banned from this room').waitFor();
  await shoot(page, 'preview-banned');

  const late = await previewScene(server, openApp, FESTIVAL);
  await joinAfter(late.page, () => late.creator.call('closeRoom', { params: { id: late.room.id } }));
  await button(late.page, 'This room has closed').waitFor();
  await shoot(late.page, 'preview-closed');
});

test('Create room', async ({ server, openApp }) => {
  const at = newPlace();
  const neighbour = await server.signUp({ at });
  for (const venue of ['Riverside Park', 'Pier 9']) await neighbour.createRoom({ venue });
  const page = await openApp(await server.signUp(), { path: 'new-room' });
  await expect(page.getByTestId('create-room').getByRole('alert')).toContainText('location');
  await shoot(page, 'create-no-location');
  await moveTo(page, at);
  await page.goto('nearby');
  await expect(page.getByTestId('room-row')).toHaveCount(2);
  await button(page, 'Create room').click();
  await shoot(page, 'create-blank');

  await textbox(page, 'Name').fill('Hi');
  await page.getByRole('radio', { name: 'With a password' }).click();
  await page.getByRole('switch', { name: 'Allow guests' }).click();
  await button(page, 'Create room').click();
  await shoot(page, 'create-errors');
  await textbox(page, 'Name').fill('Main stage crowd');
  await textbox(page, 'Password').fill(PASSWORD);
  await page.getByRole('switch', { name: 'Adults only' }).click();
  await shoot(page, 'create-access');
  for (let step = 0; step < 11; step++) await button(page, 'Move the pin 25 m east').click();
  await page.getByRole('heading', { name: 'Boundary' }).evaluate((title) => title.scrollIntoView({ block: 'start' }));
  await shoot(page, 'create-outside');
  await button(page, 'Back').click();
  await shoot(page, 'create-discard');
});

for (const [drawing, run] of [
  ['sketch', test],
  ['tiles', tiledTest],
] as const) {
  run(`the map's ${drawing}`, async ({ server, openApp }) => {
    for (const count of [7, 150]) {
      const at = newPlace();
      await roomsAround(server, at, count, count * 3 + 200);
      const page = await openApp(await server.signUp(), { at: { ...at, accuracy: 25 }, size: 'wide' });
      await expect(shown(page, `map-${drawing}`)).toBeVisible();
      await expect(page.getByTestId('map-pin').first()).toBeAttached();
      await shoot(page, `map-${drawing}-${count}`);
      await page.getByTestId('room-row').nth(1).click();
      await shoot(page, `map-${drawing}-${count}-selected`, ['wide']);
      await page.close();
    }
  });
}
