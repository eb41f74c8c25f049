-- One row: what every node shares.
create table instance (
  only_row boolean primary key default true check (only_row),
  secret bytea not null,
  used_real_sms boolean not null default false,
  swept_at timestamptz
);

-- A deleted user keeps a row, emptied, so that their messages keep an author.
create table users (
  id uuid primary key,
  phone text unique,
  username text,
  avatar_id uuid,
  birth_year int,
  filter_level text not null default 'standard' check (filter_level in ('standard', 'strict')),
  status text not null default 'active' check (status in ('active', 'suspended', 'deleted')),
  created_at timestamptz not null
);
create unique index users_username on users (lower(username));

create table avatars (
  id uuid primary key,
  user_id uuid not null unique references users,
  image bytea not null
);

-- Lets a suspension, a ban or a block outlive the deletion of its account.
create table former_accounts (
  phone_hash bytea primary key,
  user_id uuid not null references users,
  suspended boolean not null,
  expires_at timestamptz not null
);

create table sign_in_codes (
  phone_hash bytea primary key,
  code_hash bytea,
  expires_at timestamptz,
  wrong_tries int not null default 0, -- against this code
  strikes int not null default 0, -- towards the next lock, across codes
  locked_until timestamptz,
  sent_at timestamptz[] not null default '{}',
  touched_at timestamptz not null
);
create index sign_in_codes_age on sign_in_codes (touched_at);

create table sessions (
  id uuid primary key,
  user_id uuid not null references users,
  token_hash bytea not null unique,
  previous_hash bytea unique,
  rotated_at timestamptz not null
);
create index sessions_user on sessions (user_id);
create index sessions_age on sessions (rotated_at);

-- Unlogged, so that positions reach neither the write-ahead log nor a backup.
create unlogged table pings (
  user_id uuid primary key,
  lat float8 not null,
  lng float8 not null,
  accuracy float8 not null,
  at timestamptz not null
) with (fillfactor = 70);
create index pings_place on pings (lat, lng);

-- Every send changes last_seq and last_activity_at. They stay out of all indexes, so that the row updates in place.
create table rooms (
  id uuid primary key,
  creator_id uuid not null references users,
  name text not null,
  description text not null,
  center_lat float8 not null,
  center_lng float8 not null,
  radius_m int not null,
  reach box, -- holds every (lng, lat) that can be inside; null once closed
  creator_name text, -- this and the next are copies, which spare Nearby a lookup for each room; null once closed
  creator_avatar_id uuid,
  password_hash text,
  guests_allowed boolean not null,
  guests_skip_password boolean not null,
  adult boolean not null,
  venue text,
  close_reason text check (close_reason in ('creator_left', 'inactive', 'manual', 'operator')),
  closed_at timestamptz, -- null while open
  creator_outside_since timestamptz,
  creator_doubted_since timestamptz, -- the first of their pings in a row outside, however vague
  check_at timestamptz, -- the sweep has nothing to do here before this; null once hidden
  member_count int not null default 1,
  last_seq int not null default 0,
  last_activity_at timestamptz not null,
  created_at timestamptz not null,
  check ((closed_at is null) = (close_reason is null))
) with (fillfactor = 85);
create index rooms_reach on rooms using gist (reach) where reach is not null;
create index rooms_check on rooms (check_at) where check_at is not null;
create index rooms_creator on rooms (creator_id, closed_at);

-- The row outlives leaving, so that a mute does too. It is written only under its room's lock.
create table memberships (
  room_id uuid not null references rooms,
  user_id uuid not null references users,
  role text not null check (role in ('creator', 'member', 'guest')),
  muted_until timestamptz,
  explored boolean not null default false, -- the points for exploring are paid
  joined_seq int not null default 0, -- the member's own join line
  lines_after_seq int not null default 0, -- join and leave lines up to here came before them
  read_seq int not null default 0,
  notice_due boolean not null default true, -- the next message may make a notice
  inside_at timestamptz not null,
  joined_at timestamptz not null,
  left_at timestamptz,
  primary key (room_id, user_id)
) with (fillfactor = 85);
create index memberships_of_user on memberships (user_id, left_at);
create index memberships_of_room on memberships (room_id, joined_seq) where left_at is null;

create table password_tries (
  room_id uuid not null references rooms,
  user_id uuid not null references users,
  tries int not null,
  locked_until timestamptz,
  primary key (room_id, user_id)
);

create table bans (
  room_id uuid not null references rooms,
  user_id uuid not null references users,
  by_id uuid not null references users,
  place int not null, -- order within the room, for paging
  created_at timestamptz not null,
  primary key (room_id, user_id)
);
create index bans_of_user on bans (user_id);
create unique index bans_in_order on bans (room_id, place);

-- No foreign keys: rooms and users are never deleted, both rows are locked at each insert, and checks would slow sends.
create table messages (
  room_id uuid not null,
  seq int not null,
  id uuid not null unique,
  user_id uuid not null,
  kind text not null check (kind in ('text', 'system')),
  body text not null, -- of a system line: 'joined' or 'left'
  unmasked text, -- what was written, when the filter masked it; for operators only
  client_id text,
  reported boolean not null default false, -- by enough people to be hidden from strict readers
  created_at timestamptz not null,
  primary key (room_id, seq)
);
create unique index messages_repeat on messages (user_id, client_id) where client_id is not null;
create index messages_rate on messages (user_id, created_at) where kind = 'text';

-- The chat that each socket has on screen. Its node renews the row, so those of a dead node lapse.
create unlogged table views (
  socket_id text primary key,
  room_id uuid not null,
  user_id uuid not null,
  renewed_at timestamptz not null
);
create index views_of_member on views (room_id, user_id);

create table blocks (
  blocker_id uuid not null references users,
  blocked_id uuid not null references users,
  created_at timestamptz not null,
  primary key (blocker_id, blocked_id)
);
create index blocks_against on blocks (blocked_id);

create table reports (
  id uuid primary key,
  reporter_id uuid not null references users,
  target_user_id uuid not null references users,
  message_id uuid references messages (id),
  room_id uuid references rooms,
  reason text not null check (reason in ('spam', 'harassment', 'inappropriate', 'other')),
  note text,
  state text not null default 'open' check (state in ('open', 'actioned', 'dismissed')),
  created_at timestamptz not null
);
create index reports_queue on reports (state, created_at, id);
create index reports_of_message on reports (message_id) where message_id is not null;
create index reports_of_target on reports (target_user_id, reporter_id);

create table support_requests (
  id uuid primary key,
  user_id uuid not null references users,
  message text not null,
  state text not null default 'open' check (state in ('open', 'done')),
  created_at timestamptz not null
);
create index support_queue on support_requests (state, created_at, id);
create index support_of_user on support_requests (user_id);

-- A user has a row once they have changed a default.
create table notification_prefs (
  user_id uuid primary key references users,
  new_message boolean not null,
  join_leave boolean not null,
  nearby_room boolean not null,
  achievement boolean not null,
  moderation boolean not null,
  push_token text
);
create index notification_prefs_join_leave on notification_prefs (user_id) where join_leave;

create table inbox (
  id uuid primary key default gen_random_uuid(),
  user_id uuid not null,
  category text not null,
  kind text not null,
  room_id uuid,
  actor_id uuid,
  achievement jsonb,
  until timestamptz,
  read boolean not null default false,
  created_at timestamptz not null
);
create index inbox_of_user on inbox (user_id, created_at);
create index inbox_age on inbox (created_at);
create unique index inbox_once_per_room on inbox (user_id, room_id, category)
  where not read and category in ('newMessage', 'joinLeave');
