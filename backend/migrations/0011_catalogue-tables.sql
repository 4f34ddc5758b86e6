-- Up Migration
-- The orders that the console's tables are read in.
create index offers_by_first_day on offers (archived, valid_from, id);
create index offers_by_last_day on offers (archived, valid_to, id);
create index events_by_title on events (title, id);
create index archived_events on events (starts_at, id) where archived;
