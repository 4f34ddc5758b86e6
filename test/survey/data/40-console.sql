update events set trending = random() < 0.1, hosted = random() < 0.1, online_only = random() < 0.1;

-- One event in twenty has a twin that was called off, and one in twenty an archived one.
insert into events (city_id, title, category, starts_at, venue, archived, cancelled_at, cancel_reason)
select city_id, title, category, starts_at, venue, not is_cancelled,
  case when is_cancelled then starts_at - interval '40 days' end,
  case when is_cancelled then 'The singer is unwell' end
from (select *, random() < 0.5 as is_cancelled from events where member_only) twins;

insert into door_staff (user_id, event_id)
select md5('staff-' || pg_temp.roll(pg_temp.scaled(2000)))::uuid, id from events where hosted;

update users set is_admin = true where id = md5('staff-1')::uuid;

call pg_temp.begin_bulk_load('audit_changes');
with entries as (
  insert into audit_entries (id, admin_id, action, subject_id, change_count, created_at)
  select lpad(to_hex(n), 32, '0')::uuid, md5('staff-1')::uuid, 'Change a restaurant',
    pg_temp.restaurant(n), 1, pg_temp.today() - 365 + 360 * n / pg_temp.scaled(10000)
  from generate_series(1, pg_temp.scaled(10000)) as n
  returning id, serial, subject_id
)
insert into audit_changes (entry_id, kind, record_id, before, after)
select id, 'restaurant', subject_id, jsonb_build_object('address', serial % 240 || ', Hill Road'),
  jsonb_build_object('address', serial % 240 || ', Station Road')
from entries;
call pg_temp.end_bulk_load();

with leavers as (
  insert into users (name, created_at, deletion_requested_at)
  select 'Former user', pg_temp.today() - 365, pg_temp.today() - 3 - n * interval '1 minute'
  from generate_series(1, pg_temp.scaled(100)) as n
  returning id, deletion_requested_at
)
insert into deletion_requests (user_id, name, phone, requested_at)
select id, 'Zarina Quettawala', '+91' || 6731864205 + row_number() over (), deletion_requested_at
from leavers;
