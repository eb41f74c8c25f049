import type { Api } from '../../platform/api';
import type { Context } from '../../platform/context';
import { forgetOldNotices, listInbox, markRead } from './inbox';
import { changePrefs, readPrefs, registerPushToken } from './prefs';

export function serveNotices(api: Api, context: Context): void {
  api.route('noticePrefs', ({ caller }) => readPrefs(context, caller.id));
  api.route('setNoticePrefs', ({ caller, body }) => changePrefs(context, caller.id, body));
  api.route('setPushToken', ({ caller, body }) => registerPushToken(context, caller, body.token));
  api.route('inbox', ({ caller }) => listInbox(context, caller.id));
  api.route('readInbox', ({ caller, body }) => markRead(context, caller.id, body.ids));

  api.onSweep(() => forgetOldNotices(context));
}
