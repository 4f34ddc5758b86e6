-- Up Migration
create table events (
  id uuid primary key default gen_random_uuid(),
  city_id uuid not null constraint event_city_exists references cities,
  title text not null,
  description text not null default '',
  picture text,
  category text not null
    check (category in ('online', 'comedy', 'music', 'performance', 'workshop', 'other')),
  hosted boolean not null default false,
  trending boolean not null default false,
  -- To the millisecond, as a page's cursor has it.
  starts_at timestamptz(3) not null,
  venue text,
  lat double precision,
  lng double precision,
  online_only boolean not null default false,
  member_only boolean not null default false,
  join_url text,
  archived boolean not null default false,
  cancelled_at timestamptz,
  cancel_reason text,
  listed boolean not null generated always as (not archived and cancelled_at is null) stored,
  constraint event_position_is_whole check ((lat is null) = (lng is null))
);
create index listed_events_by_city on events (city_id, starts_at, id) where listed;
create index events_by_start on events (starts_at, id);
create index cancelled_events on events (cancelled_at) where cancelled_at is not null;

create table event_tiers (
  id uuid primary key default gen_random_uuid(),
  event_id uuid not null references events,
  position integer not null,
  name text not null,
  price integer not null check (price = 0 or price >= 100),
  unique (event_id, id)
);

-- Apart from its tier, whose row every order under way refers to. Only the trigger below
-- writes `sold` and `held`.
create table tier_loads (
  tier_id uuid primary key references event_tiers on delete cascade,
  seats integer not null,
  sold integer not null default 0 check (sold >= 0),
  held integer not null default 0 check (held >= 0),
  constraint tier_is_not_oversold check (sold + held <= seats)
) with (fillfactor = 50);

create table door_staff (
  user_id uuid not null references users,
  event_id uuid not null references events,
  primary key (user_id, event_id)
);
create index on door_staff (event_id);

-- An order for tickets is a payment.
alter table payments
  alter restaurant_id drop not null,
  alter gateway_order_id drop not null,
  add event_id uuid,
  add tier_id uuid,
  add qty integer check (qty between 1 and 10),
  add constraint ordered_tier_exists foreign key (event_id, tier_id)
    references event_tiers (event_id, id),
  add constraint payment_is_for_one_thing
    check (num_nulls(event_id, tier_id, qty) = case when restaurant_id is null then 0 else 3 end),
  add constraint money_has_a_gateway_order check ((gateway_order_id is null) = (payable = 0)),
  drop constraint payable_is_a_rupee_or_more,
  add constraint payable_is_a_rupee_or_more
    check (payable >= 100 or bill_amount = 0 and event_id is not null);
create unique index buyer_has_one_open_order on payments (user_id, event_id)
  where event_id is not null and status = 'created';
create index orders_by_event on payments (event_id, status) where event_id is not null;

create function count_ordered_seats() returns trigger language plpgsql as $$
declare
  was text := coalesce(old.status, 'nothing');
  more_held integer := new.qty * ((new.status = 'created')::integer - (was = 'created')::integer);
  more_sold integer := new.qty * ((new.status = 'paid')::integer - (was = 'paid')::integer);
begin
  update tier_loads set held = held + more_held, sold = sold + more_sold
  where tier_id = new.tier_id;
  return null;
end
$$;

-- Deferred, so that a busy tier's row is locked only while the commit is written.
create constraint trigger orders_take_seats after insert or update of status on payments
  deferrable initially deferred
  for each row when (new.tier_id is not null) execute function count_ordered_seats();

-- A ticket has its payment's id, so that no payment has two and a refund voids it.
create table tickets (
  id uuid primary key references payments,
  qr_code text not null unique,
  short_code text not null unique,
  qty integer not null,
  admitted integer not null default 0,
  last_admitted_at timestamptz,
  constraint ticket_admits_only_its_group check (admitted between 0 and qty)
) with (fillfactor = 80);
