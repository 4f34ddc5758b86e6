-- Up Migration
create table festivals (
  id uuid primary key default gen_random_uuid(),
  name text not null,
  start_date date not null,
  end_date date not null,
  banner_image text,
  archived boolean not null default false,
  constraint festival_dates_are_in_order check (start_date <= end_date)
);

create table offers (
  id uuid primary key default gen_random_uuid(),
  restaurant_id uuid not null constraint offer_restaurant_exists references restaurants,
  type text not null
    check (type in ('percentBill', 'percentFood', 'percentDrinks', 'buffet', 'freeDish')),
  percent integer check (percent between 1 and 50),
  description text not null,
  requires_in_app_pay boolean not null default false,
  festival_id uuid constraint offer_festival_exists references festivals,
  valid_from date not null,
  valid_to date not null,
  days integer[] not null default '{}' check (days <@ '{0,1,2,3,4,5,6}'),
  archived boolean not null default false,
  constraint offer_dates_are_in_order check (valid_from <= valid_to),
  constraint offer_percent_suits_type
    check (type = 'buffet' or (type = 'freeDish') = (percent is null))
);
create index on offers (restaurant_id, valid_to);
create index on offers (festival_id) where festival_id is not null;

-- The one statement of which offers run on a day. The planner inlines it into each query.
create function offers_on(day date) returns setof offers language sql stable parallel safe as $$
  select o.* from offers o
  where not o.archived
    and day between o.valid_from and o.valid_to
    and (o.days = '{}' or extract(dow from day)::integer = any(o.days))
    and (o.festival_id is null or exists (
      select from festivals f
      where f.id = o.festival_id and not f.archived and day between f.start_date and f.end_date
    ))
$$;

alter table bookings
  add column offer_id uuid references offers,
  -- The offer as it stood when it was chosen. Later edits don't reach it.
  add column offer jsonb,
  add check ((offer_id is null) = (offer is null));
