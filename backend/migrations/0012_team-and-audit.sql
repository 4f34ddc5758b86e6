-- Up Migration
-- Rises when a person's roles change.
alter table users add column version integer not null default 1;
create index admins on users (id) where is_admin;

-- One for each request or command that wrote anything.
create table audit_entries (
  id uuid primary key,
  serial bigint generated always as identity unique,
  -- Null for the operator's commands. A foreign key would lock the admin's row on every write.
  admin_id uuid,
  action text not null,
  -- The record that the request's address named, if any.
  subject_id uuid,
  -- It passes the number kept in audit_changes when many records are written at once.
  change_count integer not null,
  created_at timestamptz not null
);
create index on audit_entries (admin_id, serial);

create table audit_changes (
  entry_id uuid not null references audit_entries deferrable initially deferred,
  serial bigint generated always as identity,
  kind text not null,
  record_id uuid not null,
  -- The columns that differ. `before` is null for a new row, and `after` for a deleted one.
  before jsonb,
  after jsonb,
  primary key (entry_id, serial)
);

-- Its arguments: the kind of record, the column with that record's id, and the columns to keep.
-- With none named it keeps all that an admin sets, so a table with personal data must name them.
create function audit_change() returns trigger language plpgsql as $$
declare
  most_kept constant integer := 50;
  derived constant text[] := '{id, version, rating_avg, rating_count, rating_spread,
    trending_score, import_key, position_imported, hours_imported}';
  so_far integer := current_setting('aaiye.audit_count');
  was jsonb;
  becomes jsonb;
begin
  if so_far < most_kept then
    select
      jsonb_object_agg(key, o.value) filter (where tg_op <> 'INSERT'),
      jsonb_object_agg(key, n.value) filter (where tg_op <> 'DELETE')
    into was, becomes
    from jsonb_each(to_jsonb(old)) o
    full join jsonb_each(to_jsonb(new)) n using (key)
    join pg_attribute on attrelid = tg_relid and attname = key and attgenerated = ''
    where o.value is distinct from n.value
      and case when tg_nargs > 2 then key = any(tg_argv[2:]) else key <> all(derived) end;
    if was is null and becomes is null then
      return null;
    end if;
    insert into audit_changes (entry_id, kind, record_id, before, after) values (
      current_setting('aaiye.audit_entry')::uuid, tg_argv[0],
      (coalesce(to_jsonb(new), to_jsonb(old)) ->> tg_argv[1])::uuid, was, becomes
    );
  end if;
  perform set_config('aaiye.audit_count', (so_far + 1)::text, true);
  return null;
end
$$;

-- Has the log say what changed in a table. Anyone else's writes only pay for the `when`.
create procedure audit_table(name regclass, variadic arguments text[]) language plpgsql as $$
begin
  execute format(
    'create trigger audit after insert or update or delete on %s for each row
      when (current_setting(''aaiye.audit_entry'', true) <> '''')
      execute function audit_change(%s)',
    name, array_to_string(array(select quote_literal(unnest(arguments))), ', ')
  );
end
$$;

call audit_table('cities', 'city', 'id');
call audit_table('restaurants', 'restaurant', 'id');
call audit_table('offers', 'offer', 'id');
call audit_table('festivals', 'festival', 'id');
call audit_table('events', 'event', 'id');
call audit_table('event_tiers', 'tier', 'id', 'name', 'price');
call audit_table('tier_loads', 'tier', 'tier_id', 'seats');
call audit_table('door_staff', 'event', 'event_id', 'user_id');
call audit_table('users', 'person', 'id', 'is_admin');
call audit_table('restaurant_staff', 'person', 'user_id', 'restaurant_id');
call audit_table('bookings', 'booking', 'id', 'status');
call audit_table('payments', 'payment', 'id', 'status');
call audit_table('tickets', 'ticket', 'id', 'admitted');
call audit_table('reviews', 'review', 'id', 'hidden');
call audit_table('review_reports', 'review', 'review_id', 'decided_at');
