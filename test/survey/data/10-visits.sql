-- These files add a history to a copy of the benchmark's data. Besides the tables, three records
-- grow tenfold: the busiest restaurant, the regular diner and the stadium's event.
create temporary table heavy as select
  md5('restaurant4')::uuid as busiest, md5('saver-1')::uuid as regular,
  md5('event-' || md5('cityNew Delhi')::uuid || 1)::uuid as stadium;

create function pg_temp.diner(n bigint) returns uuid language sql stable
return md5('diner-' || 1 + n % pg_temp.scaled(10000))::uuid;

create function pg_temp.restaurant(n bigint) returns uuid language sql stable
return md5('restaurant' || 1 + n % pg_temp.scaled(20000))::uuid;

update restaurants set pays_in_app = true, capacity_per_slot = 1000,
  slots = '{13:00,19:30,20:00,20:30}',
  hours = (
    select jsonb_agg(jsonb_build_object('day', day, 'open', '11:00', 'close', '23:00'))
    from generate_series(0, 6) as day
  )
from heavy where id = busiest;

alter table bookings disable trigger user;
insert into bookings (
  user_id, restaurant_id, date, slot, starts_at, party_size, status,
  status_changed_at, created_at, updated_at
)
select diner, place, date, '20:00', (date + time '20:00') at time zone interval '+05:30', 2,
  case when date < today then 'completed' else 'confirmed' end, booked_on, booked_on, booked_on
from heavy, pg_temp.today() as today, lateral (
  select pg_temp.diner(n), busiest, today + 30 - n % 150
  from generate_series(1, pg_temp.scaled(3000)) as n
  union all
  select regular, pg_temp.restaurant(10 + n), today - 3 - n % 365
  from generate_series(1, pg_temp.scaled(200)) as n
) as more (diner, place, date), least(date, today) as last_day, lateral (select last_day - 3) as _ (booked_on)
on conflict do nothing;
alter table bookings enable trigger user;

insert into waitlist (user_id, restaurant_id, date, slot, starts_at, party_size, created_at)
select pg_temp.diner(n), pg_temp.restaurant(10 + n), date, '20:00',
  (date + time '20:00') at time zone interval '+05:30', 20, pg_temp.today()
from generate_series(1, pg_temp.scaled(1000)) as n, lateral (select pg_temp.today() + 1 + n % 20) as _ (date);

insert into closures (restaurant_id, date)
select pg_temp.restaurant(10 + n), pg_temp.today() + 21 + n % 9
from generate_series(1, pg_temp.scaled(2000)) as n;

call pg_temp.begin_bulk_load('saved_restaurants');
insert into saved_restaurants (user_id, restaurant_id, saved_at)
select case when n <= 150 then regular else pg_temp.diner(n) end, pg_temp.restaurant(10 + n),
  pg_temp.today() - n % 300
from heavy, generate_series(1, pg_temp.scaled(10000)) as n;
call pg_temp.end_bulk_load();

create temporary table meals as
select row_number() over (order by starts_at, user_id, restaurant_id) as n, user_id, restaurant_id,
  starts_at + interval '90 minutes' as ended_at
from bookings where status = 'completed';
