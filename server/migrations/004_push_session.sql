-- The session that registered the push token, which is erased when that session ends.
alter table notification_prefs add column push_session_id uuid;

update notification_prefs
set push_session_id = (select id from sessions where user_id = notification_prefs.user_id order by rotated_at desc limit 1)
where push_token is not null;

update notification_prefs set push_token = null where push_token is not null and push_session_id is null;
