-- Up Migration
-- Every topic is on until it is listed here, so a new one needs no migration.
alter table users add column muted_topics text[] not null default '{}';

-- A push is for a device and a mail for an account. The token or address is read when it is sent.
alter table push_queue rename to message_queue;
alter table message_queue
  alter column session_id drop not null,
  add column user_id uuid;
alter table message_queue
  add constraint message_has_one_recipient check (num_nonnulls(session_id, user_id) = 1),
  add column channel text not null generated always as (
    case when session_id is null then 'mail' else 'push' end
  ) stored;
create index on message_queue (channel, id);

-- Pushes that the relay has taken, until it says what became of them.
create table push_receipts (
  id text primary key,
  token text not null,
  attempts integer not null default 0,
  due_at timestamptz not null
);
create index on push_receipts (due_at);

-- A code belongs to a number or, when it verifies an address, to an account's id.
alter table sign_in_codes rename column phone to owner;
alter table sign_in_codes add column feigned_until timestamptz;
