-- Up Migration
create extension if not exists pg_trgm;

-- The console's table: its sorts, its rarer statuses, and its search, which also finds drafts.
create index restaurants_by_name on restaurants (name, id);
create index restaurants_by_cost_anywhere on restaurants (cost_for_two, id);
create index restaurants_archived on restaurants (name, id) where archived;
create index restaurants_in_draft on restaurants (name, id) where lat is null;
create index restaurants_unbookable on restaurants (name, id) where not takes_bookings;
create index restaurants_by_letters on restaurants
  using gin ((name || ' ' || locality) gin_trgm_ops);
