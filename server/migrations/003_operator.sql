create table operators (
  id uuid primary key,
  name text not null unique, -- lower case
  password_hash text not null,
  created_at timestamptz not null
);

create table operator_sessions (
  token_hash bytea primary key,
  operator_id uuid not null references operators on delete cascade,
  expires_at timestamptz not null
);
create index operator_sessions_of_operator on operator_sessions (operator_id);

-- Tries at signing in, by a keyed hash of the name, of the address, and of both.
create table operator_sign_ins (
  subject bytea primary key,
  tries int not null,
  resets_at timestamptz not null
);

-- Who did what. It names users by id alone, so a deleted account leaves no name here, and it outlives the operator.
create table operator_actions (
  id bigint generated always as identity primary key,
  operator_name text not null,
  action text not null
    check (action in ('suspend', 'restore', 'close_room', 'action_report', 'dismiss_report', 'close_request')),
  user_id uuid references users,
  room_id uuid references rooms,
  report_id uuid references reports,
  created_at timestamptz not null
);
create index operator_actions_on_user on operator_actions (user_id, id);
create index operator_actions_on_report on operator_actions (report_id, id);

-- For the console's lists and searches.
create index users_suspended on users (created_at, id) where status = 'suspended';
create index users_by_prefix on users ((lower(username) collate "C"));
-- Not by closed_at, or the planner could read this whole for any statement about open rooms.
create index rooms_open on rooms (created_at, id) where close_reason is null;
