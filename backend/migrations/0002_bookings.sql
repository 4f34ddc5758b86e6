-- Up Migration
create table bookings (
  id uuid primary key default gen_random_uuid(),
  user_id uuid not null references users,
  restaurant_id uuid not null references restaurants,
  date date not null,
  slot text not null,
  starts_at timestamptz not null,
  party_size integer not null check (party_size between 1 and 20),
  note text,
  status text not null default 'pending' check (
    status in ('pending', 'confirmed', 'rejected', 'cancelled', 'seated', 'noShow', 'completed')
  ),
  status_changed_at timestamptz not null,
  created_at timestamptz not null,
  updated_at timestamptz not null,
  seats_held integer not null generated always as (
    case when status in ('pending', 'confirmed') then party_size else 0 end
  ) stored
);
create unique index one_booking_per_sitting on bookings (user_id, restaurant_id, starts_at)
  where status not in ('cancelled', 'rejected');
create index bookings_by_diner on bookings (user_id, starts_at, id);
create index bookings_by_restaurant on bookings (restaurant_id, date, starts_at, created_at, id);
create index bookings_on_a_timer on bookings (status, status_changed_at)
  where status in ('pending', 'seated');

-- The seats held in each slot. Only the trigger below writes here. A slot is known by its
-- start, because an edit to the hours can move a moment after midnight to another date.
create table slot_loads (
  restaurant_id uuid not null,
  starts_at timestamptz not null,
  seats_held integer not null check (seats_held >= 0),
  -- The capacity when seats were last taken, so that lowering it since drops no booking.
  capacity integer not null,
  primary key (restaurant_id, starts_at),
  constraint slot_is_not_overfull check (seats_held <= capacity)
) with (fillfactor = 80);

create function count_held_seats() returns trigger language plpgsql as $$
declare
  change record;
begin
  for change in
    select starts_at, sum(seats)::integer as seats
    from (values (old.starts_at, -old.seats_held), (new.starts_at, new.seats_held))
      as sides (starts_at, seats)
    group by starts_at
    having sum(seats) <> 0
    -- One fixed order of locks, for a booking that moves between two slots.
    order by starts_at
  loop
    if change.seats > 0 then
      insert into slot_loads as held
      select id, change.starts_at, change.seats, capacity_per_slot
      from restaurants where id = new.restaurant_id
      on conflict (restaurant_id, starts_at) do update
        set seats_held = held.seats_held + excluded.seats_held, capacity = excluded.capacity;
    else
      update slot_loads set seats_held = seats_held + change.seats
      where restaurant_id = new.restaurant_id and starts_at = change.starts_at;
    end if;
  end loop;
  return null;
end
$$;

-- Deferred, so that a busy slot's row is locked only while the commit is written.
create constraint trigger bookings_hold_seats after insert or update on bookings
  deferrable initially deferred
  for each row execute function count_held_seats();

create table idempotency_keys (
  user_id uuid not null,
  key text not null,
  request_hash bytea not null,
  answer json not null,
  created_at timestamptz not null,
  primary key (user_id, key)
);
create index on idempotency_keys (created_at);

-- A push is queued in the transaction that causes it, and deleted once it has been sent.
create table push_queue (
  id bigint generated always as identity primary key,
  session_id bigint not null,
  content jsonb not null,
  attempts integer not null default 0,
  due_at timestamptz not null default '-infinity'
);
create index on push_queue (due_at, id);
