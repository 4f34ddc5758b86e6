-- Up Migration

-- A deleted account gives up its number at once, so that the number can start afresh.
alter table users
  alter phone drop not null,
  add constraint open_account_has_a_number
    check (phone is not null or deletion_requested_at is not null);

-- What to look for in text that people typed. The row goes when that has been done.
create table deletion_requests (
  user_id uuid primary key references users,
  name text not null,
  phone text not null,
  email text,
  -- To the millisecond, as a page's cursor has it.
  requested_at timestamptz(3) not null
);
create index on deletion_requests (requested_at, user_id);

create index on review_reports (user_id);
create index on promo_credits (user_id);
create index changes_to_people on audit_changes (record_id) where kind = 'person';
