import { MINUTE } from '@hereabouts/contract';
import { expect, expectAccessible, moveTo, north, settle, type Page } from './support';
import {
  bubbles,
  button,
  composer,
  fillHistory,
  fillMembers,
  openRoomInfo,
  say,
  storedTexts,
  test,
} from './support/chat';

const line = (page: Page, number: number) => bubbles(page).filter({ hasText: new RegExp(`^line ${number}(\\s|$)`) });

async function scrollBy(page: Page, distance: number) {
  await page.getByTestId('message-list').evaluate((list, by) => void (list.scrollTop += by), distance);
  await settle(page);
}

/** The text and position of the bubble nearest the middle of the list. */
const middleBubble = (page: Page) =>
  bubbles(page).evaluateAll((all) => {
    const boxes = all.map((bubble) => ({ text: bubble.textContent, top: bubble.getBoundingClientRect().top }));
    const [{ text, top }] = boxes.sort((a, b) => Math.abs(a.top - 400) - Math.abs(b.top - 400));
    return { text, top: Math.round(top) };
  });

test('two people talk live, and markup stays text', async ({ scene }) => {
  const [one, two] = [await scene.openChat(scene.creator), await scene.openChat(scene.member)];
  const markup = '<img src=x onerror="document.title=1"><b>{{name}}</b> $t(chat.send)';
  await say(one, markup);
  await expect(bubbles(two)).toHaveText([markup]);
  await say(two, 'Hello');
  await expect(bubbles(one)).toHaveText([markup, 'Hello']);
  await expect(button(two, /<b>\{\{name\}\}<\/b> \$t\(chat\.send\), \d\d:\d\d$/)).toBeVisible();
  await expect(two.locator('img[src="x"], b')).toHaveCount(0);
  await expect(composer(two)).toBeFocused();
  await expectAccessible(two);
});

test('Enter sends, except with Shift or while an input method is composing', async ({ scene }) => {
  const page = await scene.openChat(scene.member);
  await composer(page).fill('first');
  await composer(page).press('Shift+Enter');
  await composer(page).pressSequentially('second');
  await composer(page).dispatchEvent('keydown', { key: 'Enter', isComposing: true, bubbles: true });
  await composer(page).dispatchEvent('keydown', { key: 'Enter', keyCode: 229, bubbles: true });
  await expect(composer(page)).toHaveValue('first\nsecond');
  await composer(page).press('Enter');
  await expect.poll(() => storedTexts(scene.creator, scene.room)).toEqual(['first\nsecond']);
});

test('the counter and the server agree on 1,000 emoji, and one more is kept but not sent', async ({ scene }) => {
  const page = await scene.openChat(scene.member);
  await say(page, '🎪'.repeat(1001));
  await expect(page.getByText('1001/1000')).toBeVisible();
  await expect(page.getByText('Use 1000 characters at most.')).toBeVisible();
  await expect(button(page, 'Send')).toBeDisabled();
  await composer(page).press('Backspace');
  await expect(page.getByText('1000/1000')).toBeVisible();
  await button(page, 'Send').click();
  await expect.poll(() => storedTexts(scene.creator, scene.room)).toEqual(['🎪'.repeat(1000)]);
});

test('when a keyboard takes half the window, the composer, its button and the last message stay in view', async ({
  server,
  scene,
}) => {
  await fillHistory(server, scene.room, scene.creator, 60);
  const page = await scene.openChat(scene.member);
  await expect(line(page, 60)).toBeInViewport({ ratio: 1 });
  await composer(page).fill('a long draft\n'.repeat(12));
  await page.setViewportSize({ width: 390, height: 420 });
  for (const part of [composer(page), button(page, 'Send'), line(page, 60)])
    await expect(part).toBeInViewport({ ratio: 1 });
  expect((await composer(page).boundingBox()).height).toBe(100);
});

test('a draft outlasts a reload and a change of layout', async ({ scene }) => {
  const page = await scene.openChat(scene.member);
  await composer(page).fill('half a thought');
  await page.reload();
  await expect(composer(page)).toHaveValue('half a thought');
  await page.setViewportSize({ width: 1366, height: 1024 });
  await expect(page.getByRole('complementary', { name: 'Room info' })).toContainText(scene.creator.username);
  await expect(composer(page)).toHaveValue('half a thought');
  await expectAccessible(page);
});

test('reading 40 rows back, the same row stays put while 5 messages arrive, and a pill leads to them', async ({
  server,
  scene,
}) => {
  await fillHistory(server, scene.room, scene.creator, 200);
  const page = await scene.openChat(scene.member);
  await expect(line(page, 200)).toBeInViewport();
  for (let step = 0; step < 5; step++) await scrollBy(page, -440);
  const place = await middleBubble(page);
  expect(parseInt(place.text.slice(5))).toBeLessThanOrEqual(160);

  for (let number = 1; number <= 5; number++) await scene.creator.send(scene.room, `news ${number}`);
  await expect(button(page, '5 new messages')).toBeVisible();
  expect(await middleBubble(page)).toEqual(place);
  await button(page, '5 new messages').click();
  await expect(page.getByText('news 5')).toBeInViewport();
  await expect(button(page, /new messages|Latest/)).toBeHidden();
});

test('an older page arrives without moving what is being read, back to the first message', async ({
  server,
  scene,
}) => {
  await fillHistory(server, scene.room, scene.creator, 120);
  const page = await scene.openChat(scene.member);
  await expect(line(page, 120)).toBeInViewport();
  let release;
  const held = new Promise((resolve) => (release = resolve));
  await page.route(/messages\?before=/, (route) => held.then(() => route.continue()));
  for (let step = 0; step < 7; step++) await scrollBy(page, -440);
  await expect(button(page, 'Earlier messages')).toHaveAttribute('aria-busy', 'true');
  const place = await middleBubble(page);

  release();
  await expect(button(page, 'Earlier messages')).toBeHidden();
  await settle(page);
  expect(await middleBubble(page)).toEqual(place);

  await expect(async () => {
    await scrollBy(page, -600);
    await expect(page.getByText(/^(Today|Yesterday)$/).first()).toBeInViewport({ timeout: 1 });
  }).toPass({ intervals: [0] });
  await say(page, 'Read it all');
  await expect(page.getByText('Read it all')).toBeInViewport();
});

test('a list at its end follows a burst of tall messages', async ({ server, scene }) => {
  await fillHistory(server, scene.room, scene.creator, 30);
  const page = await scene.openChat(scene.member);
  await expect(line(page, 30)).toBeInViewport();
  await Promise.all(Array.from({ length: 8 }, () => scene.creator.send(scene.room, 'tall\n'.repeat(12))));
  await scene.creator.send(scene.room, 'the end');
  await expect(page.getByText('the end')).toBeInViewport({ ratio: 1 });
});

test('joins collapse into one line, and the header counts them', async ({ server, scene }) => {
  const page = await scene.openChat(scene.creator);
  await fillMembers(server, scene.room, 'fan', 40);
  await scene.newMember();
  await expect(page.getByText(`${scene.member.username} and 41 others joined`)).toBeVisible();
  await expect(page.getByText('43 members')).toBeVisible();
});

test('outside, the composer is off; after 15 minutes reading pauses; a step back inside resumes both', async ({
  server,
  scene,
}) => {
  const { creator, room, at } = scene;
  const page = await scene.openChat(scene.member);
  await moveTo(page, north(at, 400));
  await expect(page.getByText('You are outside this room’s boundary')).toBeVisible();
  await expect(composer(page)).toBeDisabled();
  await creator.send(room, 'Still heard');
  await expect(bubbles(page)).toHaveText(['Still heard']);
  await expectAccessible(page);

  server.clock.advance(16 * MINUTE);
  await creator.ping();
  await creator.send(room, 'Said in your absence');
  await expect(page.getByText('There are newer messages')).toBeVisible();
  await expect(bubbles(page)).toHaveText(['Still heard']);

  await moveTo(page, at);
  await expect(bubbles(page)).toHaveText(['Still heard', 'Said in your absence']);
  await expect(composer(page)).toBeEditable();
});

test('a creator who steps outside sees the time left before their room closes', async ({ scene }) => {
  const page = await scene.openChat(scene.creator);
  await moveTo(page, north(scene.at, 400));
  await expect(page.getByText(/Your room closes in 14:\d\d/)).toBeVisible();
  await moveTo(page, scene.at);
  await expect(page.getByText(/Your room closes/)).toBeHidden();
});

test('messages count as unread only while the chat is out of sight', async ({ server, scene }) => {
  const { creator, member, room } = scene;
  const page = await scene.openChat(member);
  await creator.send(room, 'Seen');
  await openRoomInfo(page);
  await expect.poll(() => server.sql`select 1 from views where user_id = ${member.id}`).toEqual([]);
  await creator.send(room, 'Not yet seen');
  expect((await member.room(room)).unread).toBe(1);
  await button(page, 'Back').click();
  await expect.poll(async () => (await member.room(room)).unread).toBe(0);
  await expect(page.getByText('Not yet seen')).toBeInViewport();
});
