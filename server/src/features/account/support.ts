import { randomUUID } from 'node:crypto';
import { lockActor } from '../../facts/users';
import { transact, type Context } from '../../platform/context';

export function askSupport(context: Context, userId: string, message: string): Promise<void> {
  return transact(context, async (tx) => {
    await lockActor(tx, userId, 'session');
    await tx.db
      .insertInto('supportRequests')
      .values({ id: randomUUID(), userId, message, createdAt: tx.clock.now() })
      .execute();
  });
}

export async function closeSupportRequest({ db }: Context, id: string): Promise<void> {
  await db.updateTable('supportRequests').set({ state: 'done' }).where('id', '=', id).execute();
}
