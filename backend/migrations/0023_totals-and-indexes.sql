-- Up Migration

-- Running totals --------------------------------------------------------------------------------

-- Sums that would otherwise read a whole table. Only the triggers below write here. Writers never
-- wait for each other, so a total may have more than one row: always read sums.
create table totals (
  kind text not null,
  key text not null,
  amount bigint not null
) with (fillfactor = 50);
create index on totals (kind, key);

create function add_to_total(kind text, key text, amount bigint) returns void
language plpgsql as $$
#variable_conflict use_variable
declare
  free tid;
begin
  select ctid into free from totals t where t.kind = kind and t.key = key
  limit 1 for update skip locked;
  if found then
    update totals t set amount = t.amount + amount where ctid = free;
  else
    insert into totals values (kind, key, amount);
  end if;
end
$$;

create function totalling(signed_rows text, parts text) returns text language sql stable
return format($$
  select add_to_total(kind, key::text, sum(sign * amount))
  from (%s) as sides, lateral (values %s) as part (kind, key, amount)
  where key is not null group by kind, key having sum(sign * amount) <> 0
$$, signed_rows, parts);

create function follow_totals() returns trigger language plpgsql as $$
begin
  execute totalling(changed_rows(tg_op), tg_argv[0]);
  return null;
end
$$;

-- Counts a table's rows now and as they change. `parts` lists each row's (kind, key, amount).
create procedure keep_totals(name regclass, parts text) language plpgsql as $$
begin
  execute format($sql$
    create trigger total_inserted after insert on %1$s
    referencing new table as new_rows execute function follow_totals(%2$L);
    create trigger total_updated after update on %1$s
    referencing old table as old_rows new table as new_rows execute function follow_totals(%2$L);
    create trigger total_deleted after delete on %1$s
    referencing old table as old_rows execute function follow_totals(%2$L)
  $sql$, name, parts);
  execute totalling(format('select 1 as sign, * from %s', name), parts);
end
$$;

call keep_totals('restaurants', $$
  ('restaurants', city_id, 1),
  ('partners', city_id, (listed and member_partner)::integer),
  ('buffets', city_id, (listed and five_star_buffet)::integer)$$);
call keep_totals('offers', $$('offers', festival_id, (not archived)::integer)$$);

-- Credits and tickets change too often to plan a statement each time, so they have row triggers.
create function total_credit() returns trigger language plpgsql as $$
begin
  perform add_to_total(
    'credit', to_char(new.expires_at, 'YYYY-MM-DD'), new.remaining - coalesce(old.remaining, 0));
  return null;
end
$$;

create trigger total_credit after insert or update of remaining on promo_credits
for each row execute function total_credit();

select add_to_total('credit', to_char(expires_at, 'YYYY-MM-DD'), sum(remaining))
from promo_credits where remaining > 0 group by expires_at;

create function total_admitted() returns trigger language plpgsql as $$
begin
  perform add_to_total('admitted', event_id::text, new.admitted - old.admitted)
  from payments where id = new.id and status = 'paid';
  return null;
end
$$;

create trigger total_admitted after update of admitted on tickets
for each row execute function total_admitted();

-- With the ticket locked, a scan at the same moment is either taken off here or not counted above.
create function total_refunded() returns trigger language plpgsql as $$
declare
  guests integer;
begin
  select admitted into guests from tickets where id = new.id for share;
  if guests > 0 then
    perform add_to_total('admitted', new.event_id::text, -guests);
  end if;
  return null;
end
$$;

create trigger total_refunded after update of status on payments for each row
when (new.status = 'refunded' and new.event_id is not null) execute function total_refunded();

select add_to_total('admitted', event_id::text, sum(admitted))
from tickets join payments using (id) where status = 'paid' and admitted > 0 group by event_id;

-- Lists -----------------------------------------------------------------------------------------

drop index offers_festival_id_idx;
create index festival_deals on offers (festival_id, coalesce(percent, 0), id)
  where festival_id is not null;

-- The console also lists those that diners don't see.
drop index listed_events_by_city;
create index events_by_city on events (city_id, starts_at, id);
drop index reviews_by_restaurant;
create index reviews_by_restaurant on reviews (restaurant_id, created_at, id);

create index seated_bookings_by_diner on bookings (user_id, starts_at) where status = 'seated';
create index reviews_by_age on reviews (created_at, id);

-- Keeps diners out of the team's indexes. Losing a role leaves it set, and so locks no account.
alter table users add column has_been_staff boolean not null default false;

create function mark_staff() returns trigger language plpgsql as $$
begin
  update users set has_been_staff = true
  where id = any(array(select distinct user_id from new_rows)) and not has_been_staff;
  return null;
end
$$;

create trigger mark_staff after insert on restaurant_staff
referencing new table as new_rows execute function mark_staff();
create trigger mark_staff after insert on door_staff
referencing new table as new_rows execute function mark_staff();

update users set has_been_staff = true
where id in (select user_id from restaurant_staff union select user_id from door_staff);

create index team_by_name on users (name, id) where is_admin or has_been_staff;
create index team_by_phone on users (phone, id) where is_admin or has_been_staff;
create index team_by_role on users (is_admin, id) where is_admin or has_been_staff;
create index team_by_letters on users using gin ((name || ' ' || phone) gin_trgm_ops)
  where is_admin or has_been_staff;
drop index admins;

create index offers_by_letters on offers using gin (description gin_trgm_ops);
create index events_by_letters on events
  using gin ((title || ' ' || coalesce(venue, '')) gin_trgm_ops);

-- Sweeps ----------------------------------------------------------------------------------------

create index closures_by_day on closures (date);

-- Set once a cancelled event has no order left to undo, so that the job stops looking at it.
alter table events add column wound_up boolean not null default false;
drop index cancelled_events;
create index events_to_wind_up on events (cancelled_at)
  where cancelled_at is not null and not wound_up;

-- Redaction -------------------------------------------------------------------------------------

-- Few reviews hold a number or an address, so these cost far less than an index of their words.
create function may_hold_contacts(typed text) returns boolean language sql immutable parallel safe
return typed ~ '@|(?:[0-9][^[:alnum:]]*){10}';

create index reviews_with_contacts on reviews (id) where may_hold_contacts(text);
create index replies_with_contacts on review_replies (review_id) where may_hold_contacts(text);

-- One form for a name, a number or an address, whatever its case and spacing.
create function squashed(typed text) returns text language sql immutable parallel safe
return lower(upper(regexp_replace(typed, '[^[:alnum:]]+', '', 'g')));

create function typed_in(before jsonb, after jsonb) returns text
language sql immutable parallel safe
return (
  select string_agg(value #>> '{}', ' ')
  from (select * from jsonb_each(before) union all select * from jsonb_each(after)) as fields
  where jsonb_typeof(value) = 'string'
);

create index refund_reasons on payments using gin (squashed(refund_reason) gin_trgm_ops)
  where refund_reason is not null;
create index cancel_reasons on events using gin (squashed(cancel_reason) gin_trgm_ops)
  where cancel_reason is not null;
create index audited_text on audit_changes
  using gin (squashed(typed_in(before, after)) gin_trgm_ops);
