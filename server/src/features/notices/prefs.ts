import type { NoticePrefs } from '@hereabouts/contract';
import { lockUserAndRooms, lockActor } from '../../facts/users';
import { requireAccess } from '../../platform/caller';
import { transact, type Context } from '../../platform/context';
import { expectMessagesIn } from './message-notices';
import { DEFAULT_PREFS } from './notify';

export async function readPrefs({ db }: Context, userId: string): Promise<NoticePrefs> {
  const stored = await db.selectFrom('notificationPrefs').selectAll().where('userId', '=', userId).executeTakeFirst();
  return stored ?? DEFAULT_PREFS;
}

function store({ db }: Context, userId: string, change: Partial<NoticePrefs> & { pushToken?: string }) {
  return db
    .insertInto('notificationPrefs')
    .values({ ...DEFAULT_PREFS, ...change, userId })
    .onConflict((conflict) => conflict.column('userId').doUpdateSet({ ...change, userId }))
    .returningAll()
    .executeTakeFirstOrThrow();
}

export function changePrefs(context: Context, userId: string, change: Partial<NoticePrefs>): Promise<NoticePrefs> {
  return transact(context, async (tx) => {
    const { user, rooms } = await lockUserAndRooms(tx, userId);
    requireAccess(user);
    if (change.newMessage) await expectMessagesIn(tx, userId, rooms);
    return store(tx, userId, change);
  });
}

export function registerPushToken(context: Context, userId: string, pushToken: string): Promise<void> {
  return transact(context, async (tx) => {
    await lockActor(tx, userId);
    await store(tx, userId, { pushToken });
    tx.afterCommit(() => tx.push.register(pushToken));
  });
}
