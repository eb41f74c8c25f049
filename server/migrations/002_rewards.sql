create table point_events (
  id bigint generated always as identity,
  user_id uuid not null,
  kind text not null check (kind in ('room_created', 'message_sent', 'room_explored')),
  room_id uuid,
  points int not null,
  created_at timestamptz not null
);
create index point_events_of_user on point_events (user_id);

-- A leaderboard's order as one number, lowest first: most points, then whoever's last point event came first.
create function rank_key(points int, last_event_id bigint) returns bigint
  language sql immutable return last_event_id - (points::bigint << 40);

-- A user has a row once they have earned a point. It is written only under the user's lock.
create table scores (
  user_id uuid primary key references users,
  points int not null,
  week int not null, -- weeks since the epoch, from Monday in UTC: the week that weekly_points counts
  weekly_points int not null,
  day int not null, -- UTC days since the epoch: the last day that they earned on, which the next three are for
  rooms_today int not null,
  messages_today int not null,
  streak int not null,
  rooms_created int not null,
  messages_sent int not null,
  rooms_explored int not null,
  city_room_ids uuid[] not null, -- the first room joined in each distinct city
  best_week int not null,
  active_days int not null,
  best_streak int not null,
  achievements int not null, -- how many they hold
  ranked boolean not null default true, -- false while suspended
  all_key bigint not null,
  week_key bigint not null
);
create index scores_all_time on scores (all_key) where ranked;
create index scores_weekly on scores (week, week_key) where ranked;

create table user_achievements (
  user_id uuid not null references users,
  achievement_id text not null,
  earned_at timestamptz not null,
  primary key (user_id, achievement_id)
);

-- A board (0 for all time, or a week) cut into runs of about 1,000 places, so that a rank adds up runs, not rows.
create table rank_spans (
  board int not null,
  first_key bigint not null,
  size int not null,
  primary key (board, first_key)
);

-- Arrivals at a key (+1) and departures (-1) that the spans do not count yet. Earners only append, so they share no row.
create table rank_moves (
  board int not null,
  key bigint not null,
  change int not null
);
