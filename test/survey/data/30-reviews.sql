-- The restaurants keep the ratings that they were given.
call pg_temp.begin_bulk_load('reviews');
alter table reviews disable trigger user;
insert into reviews (id, user_id, restaurant_id, stars, text, hidden, created_at)
select lpad(to_hex(n), 32, '0')::uuid, user_id, restaurant_id, 6 - pg_temp.roll(5, 2),
  repeat('The dal was worth the trip, and the table was ready. ', pg_temp.roll(4)),
  random() < 0.01, ended_at
from meals, heavy where n % 4 = 0 or restaurant_id = busiest
on conflict do nothing;
alter table reviews enable trigger user;

call pg_temp.begin_bulk_load('review_replies');
insert into review_replies (review_id, text, written_by, created_at)
select id, 'Thank you. Do come again.', s.user_id, created_at
from reviews join restaurant_staff s using (restaurant_id) where stars < 3;
call pg_temp.end_bulk_load();

-- Those of the last week are still to be decided.
insert into review_reports (review_id, user_id, reason, created_at, decided_at)
select id, pg_temp.diner(pg_temp.roll(10000)), 'spam', created_at,
  case when created_at < pg_temp.today() - 7 then created_at end
from reviews where random() < 0.03;
