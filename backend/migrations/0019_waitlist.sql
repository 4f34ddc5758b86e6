-- Up Migration
-- A party waiting for seats. Its row goes when it is booked, leaves or runs out of time.
create table waitlist (
  id uuid primary key default gen_random_uuid(),
  turn bigint not null generated always as identity,
  user_id uuid not null references users,
  restaurant_id uuid not null references restaurants,
  date date not null,
  slot text not null,
  starts_at timestamptz not null,
  party_size integer not null check (party_size between 1 and 20),
  offer jsonb,
  note text,
  created_at timestamptz not null,
  constraint one_wait_per_sitting unique (user_id, restaurant_id, starts_at)
);
create index waitlist_in_turn on waitlist (restaurant_id, starts_at, turn);
create index waitlist_by_start on waitlist (starts_at);

-- New bookings share this lock, so they never wait for each other. Whatever frees seats or waits
-- for them holds it alone. Unlike a row's lock it is fair: a rush can't starve a cancellation.
-- Restaurants share 1,024 of them, so that a bulk edit can't fill PostgreSQL's table of locks.
create function seats_lock(restaurant uuid) returns bigint language sql immutable
  return uuid_hash_extended(restaurant, 0) & 1023;

create function take_seats_in_turn() returns trigger language plpgsql as $$
begin
  perform from restaurants where id = new.restaurant_id for key share;
  perform pg_advisory_xact_lock_shared(seats_lock(new.restaurant_id));
  -- However a diner comes by a table, they no longer wait for it.
  delete from waitlist
  where user_id = new.user_id and restaurant_id = new.restaurant_id and starts_at = new.starts_at;
  return new;
end
$$;

create trigger take_seats_in_turn before insert or update of starts_at on bookings
  for each row execute function take_seats_in_turn();

-- A wait counts as the booking that it may become, so booking it needs no lock on the diner.
create or replace function lock_and_count_coming_bookings(diner uuid, moment timestamptz)
returns bigint language plpgsql as $$
begin
  perform from users where id = diner and deletion_requested_at is null for no key update;
  if not found then
    return null;
  end if;
  return (
    select count(*) from bookings where user_id = diner and starts_at > moment and seats_held > 0
  ) + (select count(*) from waitlist where user_id = diner);
end
$$;

-- The diner whom a push to staff is about. Their name is read at sending, and never queued.
alter table message_queue add column about uuid;
