-- Up Migration
-- A closed date or, with a slot, one blocked slot. Past ones are swept away.
create table closures (
  id uuid primary key default gen_random_uuid(),
  restaurant_id uuid not null references restaurants,
  date date not null,
  slot text,
  reason text not null default 'unforeseen'
    check (reason in ('privateEvent', 'holiday', 'repairs', 'unforeseen')),
  constraint closed_only_once unique nulls not distinct (restaurant_id, date, slot)
);
call audit_table('closures', 'restaurant', 'restaurant_id', 'date', 'slot', 'reason');

-- A party that staff enter belongs to no account, even if its number is an account's.
alter table bookings
  alter column user_id drop not null,
  add column source text not null default 'app' check (source in ('app', 'phone', 'walkIn')),
  add column guest_name text,
  add column guest_phone text,
  -- Set when a closure ended the booking. It outlasts the closure.
  add column closure_reason text,
  add check ((source = 'app') = (user_id is not null)),
  add check (source <> 'app' or guest_name is null and guest_phone is null);
create index bookings_by_guest_phone on bookings (guest_phone, restaurant_id)
  where guest_phone is not null;
create index bookings_naming_a_guest on bookings (starts_at) where guest_name is not null;

-- The overview counts only what was booked in the app.
drop index standing_bookings_by_date;
create index standing_bookings_by_date on bookings (date) include (restaurant_id, party_size)
  where status not in ('cancelled', 'rejected') and source = 'app';

-- Closing holds the lock on the restaurant's seats, and this runs once a booking has had that
-- lock. So a booking that races a closure is either seen by it or refused here.
create function refuse_closed_slot() returns trigger language plpgsql as $$
begin
  if exists (
    select from closures
    where restaurant_id = new.restaurant_id and date = new.date and (slot is null or slot = new.slot)
  ) then
    raise check_violation using constraint = 'slot_is_open', message = 'The slot is closed';
  end if;
  return null;
end
$$;

create trigger slot_is_open after insert or update of date, slot on bookings
  for each row when (new.status in ('pending', 'confirmed'))
  execute function refuse_closed_slot();
