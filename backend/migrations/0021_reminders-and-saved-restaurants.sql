-- Up Migration
-- The start that the diner was reminded of, so a booking that moves is due another reminder.
alter table bookings add column reminded_of timestamptz;
create index bookings_to_remind on bookings (starts_at)
  where status = 'confirmed' and reminded_of is distinct from starts_at;

create table saved_restaurants (
  user_id uuid not null references users,
  restaurant_id uuid not null references restaurants,
  saved_at timestamptz not null,
  primary key (user_id, restaurant_id)
);
