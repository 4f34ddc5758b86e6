-- Up Migration
-- An edit names the version that it began from, so that two admins can't overwrite each other.
alter table cities add column version integer not null default 1;
alter table restaurants add column version integer not null default 1;
alter table offers add column version integer not null default 1;
alter table festivals add column version integer not null default 1;
alter table events add column version integer not null default 1;

create index restaurants_by_city on restaurants (city_id, name, id);
