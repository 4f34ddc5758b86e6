-- Up Migration
-- Two statements, so that the count sees what was committed while the lock was awaited.
create function lock_and_count_coming_bookings(diner uuid, moment timestamptz) returns bigint
language plpgsql as $$
begin
  perform from users where id = diner for no key update;
  return (
    select count(*) from bookings where user_id = diner and starts_at > moment and seats_held > 0
  );
end
$$;

create index orders_by_buyer on payments (user_id, event_id) where event_id is not null;
