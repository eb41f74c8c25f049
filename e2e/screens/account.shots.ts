import { suspendUser } from '../../server/src/features/account/suspension';
import { askForCode, button, newPhone, newPlace, shoot, test } from '../support';

async function shootOn(page, text, name) {
  await page.getByText(text).last().waitFor();
  await shoot(page, name);
}

test('welcome', async ({ openApp }) => {
  const page = await openApp(null);
  await shootOn(page, 'Send code', 'welcome');
  await page.getByRole('button', { name: 'Country' }).click();
  await shootOn(page, 'Albania', 'welcome-country');
  await button(page, 'Close').click();
  await askForCode(page, newPhone());
  await shootOn(page, 'test code', 'welcome-code');
  for (const answer of ['2 tries left', '1 try left', 'Too many wrong codes']) {
    await page.getByTestId('code-input').fill('000000');
    await page.getByText(answer).waitFor();
  }
  await shoot(page, 'welcome-locked');
});

test('profile setup and suspension', async ({ server, openApp }) => {
  const person = await server.signUp({ username: null });
  const page = await openApp(person);
  await page.getByLabel('Username').fill('juniper_9');
  await page.getByLabel('Birth year').fill('94');
  await button(page, 'Continue').click();
  await shootOn(page, 'is available', 'profile-setup');
  await page.getByLabel('Birth year').fill('1994');
  await button(page, 'Continue').click();
  await shootOn(page, 'Allow location', 'location-primer');
  await button(page, 'Not now').click();
  await suspendUser(server.context, person.id);
  await shootOn(page, 'Your account is suspended', 'suspended');
});

test('settings', async ({ server, openApp }) => {
  const person = await server.signUp({ username: 'a_very_long_username' });
  const page = await openApp(person, { path: 'settings' });
  await shootOn(page, 'New messages', 'settings');
  await button(page, 'Sign out').click();
  await shootOn(page, 'Sign out?', 'settings-sign-out');
  await page.goto('settings/support');
  await shootOn(page, 'How can we help?', 'support');
  await page.goto('settings/delete');
  await shootOn(page, 'This cannot be undone.', 'delete-account');
  await page.goto('settings/blocked');
  await shootOn(page, 'You have not blocked anyone', 'blocked-empty');
  for (const username of ['loud_larry', 'spam_o_matic_3000', 'kit', 'Wren42']) {
    await person.call('block', { params: { userId: (await server.signUp({ username })).id } });
  }
  await page.reload();
  await shootOn(page, 'loud_larry', 'blocked');
});

test('inbox', async ({ server, openApp }) => {
  const at = newPlace();
  const [reader, host] = [await server.signUp({ at }), await server.signUp({ at })];
  const page = await openApp(reader, { at, path: 'inbox' });
  await shootOn(page, 'Nothing new', 'inbox-empty');
  for (const name of ['Main stage', 'Lost and found at the north gate', 'Food trucks']) {
    const room = await host.createRoom({ name });
    await reader.join(room);
    if (name === 'Main stage') await reader.call('readInbox');
    await host.send(room, 'Hello');
    if (name === 'Food trucks')
      await host.call('mute', { params: { id: room.id, userId: reader.id }, body: { minutes: 15 } });
  }
  await shootOn(page, 'You are muted', 'inbox');
  await button(page, 'Back').click();
  await shootOn(page, 'Food trucks', 'tabs-unread');
});
