-- Up Migration
-- A file on its way through the console. This row is all of its state.
create table uploads (
  id uuid primary key default gen_random_uuid(),
  file_name text not null,
  file bytea,
  status text not null default 'checking'
    check (status in ('checking', 'ready', 'importing', 'done', 'failed')),
  version integer not null default 1,
  -- Not jsonb, which can't hold every character that a file can.
  sheet json,
  choice json,
  report json,
  to_mend bytea,
  percent integer not null default 0,
  problem text,
  created_at timestamptz not null
);
-- They are kept too briefly to be worth compressing.
alter table uploads alter column file set storage external, alter column to_mend set storage external;
create index uploads_by_age on uploads (created_at);

-- An import gives each of these once, so it never puts back what an admin has taken away.
alter table restaurants
  add column position_imported boolean not null default false,
  add column hours_imported boolean not null default false;
update restaurants set position_imported = lat is not null, hours_imported = hours <> '[]'
where import_key is not null;
