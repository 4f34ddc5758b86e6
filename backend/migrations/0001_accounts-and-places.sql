-- Up Migration
create extension if not exists btree_gist;
create extension if not exists cube;

create table cities (
  id uuid primary key default gen_random_uuid(),
  name text not null,
  -- A city imported without any position has no centre, and diners don't see it until it has.
  lat double precision check (lat between -90 and 90),
  lng double precision check (lng between -180 and 180),
  active boolean not null default true,
  constraint city_centre_is_whole check ((lat is null) = (lng is null))
);
create unique index cities_name_is_unique on cities (lower(name));

-- A position as a point on the unit sphere. The straight line between two such points sorts
-- exactly as the distance along the ground does, and GiST can walk it nearest first.
create function globe_point(lat double precision, lng double precision) returns cube
language sql immutable parallel safe
return case when lat is not null and lng is not null then
  cube(array[cosd(lat) * cosd(lng), cosd(lat) * sind(lng), sind(lat)])
end;

create table restaurants (
  id uuid primary key default gen_random_uuid(),
  city_id uuid not null constraint restaurant_city_exists references cities,
  name text not null,
  cuisines text[] not null default '{}',
  lat double precision check (lat between -90 and 90),
  lng double precision check (lng between -180 and 180),
  address text not null default '',
  locality text not null default '',
  cost_for_two integer not null default 0 check (cost_for_two >= 0),
  hours jsonb not null default '[]',
  slots text[] not null default '{}',
  capacity_per_slot integer not null default 0 check (capacity_per_slot >= 0),
  photos text[] not null default '{}',
  rating_avg double precision not null default 0,
  rating_count integer not null default 0,
  pays_in_app boolean not null default false,
  supersaver boolean not null default false,
  member_partner boolean not null default false,
  five_star_buffet boolean not null default false,
  cashback_percent integer not null default 0 check (cashback_percent between 0 and 20),
  trending_score double precision not null default 0,
  archived boolean not null default false,
  -- The city, name and address as first imported, so that later edits don't hide a repeat.
  import_key text unique,
  point cube generated always as (globe_point(lat, lng)) stored,
  listed boolean not null generated always as (lat is not null and not archived) stored,
  takes_bookings boolean not null generated always as (
    capacity_per_slot > 0 and cardinality(slots) > 0 and hours <> '[]'
  ) stored,
  constraint restaurant_position_is_whole check ((lat is null) = (lng is null))
);
create index restaurants_by_distance on restaurants using gist (city_id, point) where listed;
create index restaurants_by_rating on restaurants (city_id, rating_avg, rating_count, id)
  where listed;

create table photos (
  id uuid not null,
  size text not null,
  webp bytea not null,
  primary key (id, size)
);
-- WebP is compressed already.
alter table photos alter column webp set storage external;

create table users (
  id uuid primary key default gen_random_uuid(),
  phone text not null unique,
  name text not null default '',
  email text,
  city_id uuid constraint user_city_exists references cities,
  is_admin boolean not null default false,
  promo_balance bigint not null default 0
    constraint promo_balance_is_not_negative check (promo_balance >= 0),
  created_at timestamptz not null,
  deletion_requested_at timestamptz
);

create table restaurant_staff (
  user_id uuid not null references users,
  restaurant_id uuid not null constraint staff_restaurant_exists references restaurants,
  primary key (user_id, restaurant_id)
);
create index on restaurant_staff (restaurant_id);

create table sign_in_codes (
  phone text primary key,
  code_hash bytea not null,
  expires_at timestamptz not null,
  wrong_tries integer not null default 0,
  tries_reset_at timestamptz
);

create table sessions (
  id bigint generated always as identity primary key,
  token_hash bytea not null unique,
  user_id uuid not null references users,
  -- A device's pushes end with its sign-in.
  push_token text,
  created_at timestamptz not null
);
create index on sessions (user_id);
create index on sessions (push_token) where push_token is not null;

-- Counters shared by all servers. Losing them in a crash is harmless, so they skip the WAL.
create unlogged table rate_limits (
  key text primary key,
  count integer not null default 1,
  reset_at timestamptz not null
);
