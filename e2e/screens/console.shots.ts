import { newPlace, shoot, test } from '../support';
import { signInToConsole } from '../support/console';

test('the operator console', async ({ server, openApp }) => {
  const at = newPlace();
  const [host, fan, tout] = await Promise.all(
    ['stage_crew', 'lotte_v', 'tix4u'].map((username) => server.signUp({ at, username })),
  );
  const room = await host.createRoom({
    name: 'Main stage',
    venue: 'Riverside Park',
    description: 'Set times, lost and found.',
  });
  await fan.createRoom({ name: 'Lifts home', adult: true });
  await Promise.all([fan.join(room), tout.join(room)]);
  await fan.send(room, 'Does anyone know when the next set starts?');
  const advert = await tout.send(room, 'Backstage passes, half price, cash only. Meet me behind the bar');
  await host.send(room, 'Those are not real passes. Please stop.');
  const insult = await tout.send(room, 'Mind your own shit');
  await fan.call('report', {
    body: {
      targetUserId: tout.id,
      messageId: advert.id,
      reason: 'spam',
      note: 'Selling fake passes in every room here.',
    },
  });
  await host.call('report', { body: { targetUserId: tout.id, messageId: insult.id, reason: 'harassment' } });
  await fan.call('askSupport', { body: { message: 'I typed the wrong birth year.\nCan it be changed?' } });

  const page = await openApp(null, { path: '/operator' });
  await shoot(page, 'console-sign-in');
  await signInToConsole(page, server, 'duty');
  await shoot(page, 'console-reports');
  await page.getByRole('listitem').filter({ hasText: 'Backstage' }).click();
  await page.getByText('Suspend user…').click();
  await shoot(page, 'console-report');
  await page.getByRole('button', { name: 'Suspend now' }).click();
  await page.getByRole('status').waitFor();
  const pages = { support: 'support', users: 'users', user: `users/${tout.id}`, rooms: 'rooms', record: 'record' };
  for (const [name, path] of Object.entries(pages)) {
    await page.goto(`/operator/${path}`);
    await shoot(page, `console-${name}`);
  }
  await page.goto('/help');
  await shoot(page, 'help');
});
