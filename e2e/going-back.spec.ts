import { button, composer, expect } from './support';
import { openRoomInfo, test } from './support/chat';

test('the browser’s Back withdraws a question, and what it asked about is not done', async ({ scene }) => {
  const page = await scene.openChat(scene.creator);
  await openRoomInfo(page);
  await button(page, 'Close room').click();
  await page.getByRole('dialog', { name: 'Close this room?' }).waitFor();
  await page.goBack();
  await expect(page.getByRole('dialog')).toHaveCount(0);
  await expect(composer(page)).toBeEditable();
});

test('the browser’s Back closes the Profile sheet, and keeps a half-written report', async ({ scene }) => {
  const { creator, member, room, openChat } = scene;
  await creator.send(room, 'Welcome');
  const page = await openChat(member);
  const note = page.getByRole('textbox', { name: 'Note' });
  await openRoomInfo(page);
  await page.getByRole('button', { name: creator.username }).last().click();
  await button(page, 'Report').click();
  await note.fill('Half written');
  await page.goBack();
  await expect(page.getByRole('dialog')).toHaveCount(0);

  await button(page, `Profile of ${creator.username}`).click();
  await button(page, 'Report').click();
  await expect(note).toHaveValue('Half written');
});
