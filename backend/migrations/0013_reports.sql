-- Up Migration
-- The overview counts a period's bookings from this index alone.
create index standing_bookings_by_date on bookings (date) include (restaurant_id, party_size)
  where status not in ('cancelled', 'rejected');

create index refunds_by_restaurant on payments (restaurant_id, refunded_at, id)
  where refunded_at is not null;
