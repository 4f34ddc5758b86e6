-- Up Migration
create table memberships (
  id uuid primary key default gen_random_uuid(),
  user_id uuid not null references users,
  plan_id text not null,
  status text not null check (status in ('active', 'cancelledPendingEnd', 'expired', 'pastDue')),
  current_period_end date not null,
  external_subscription_id text not null unique,
  -- When the store is next asked about it.
  check_at timestamptz
);
create index on memberships (user_id);
create index on memberships (check_at) where check_at is not null;

-- The one statement of which memberships give benefits on a day.
create function memberships_on(day date) returns setof memberships
language sql stable parallel safe as $$
  select * from memberships
  where status in ('active', 'cancelledPendingEnd') and current_period_end >= day
$$;

create table payments (
  id uuid primary key,
  user_id uuid not null references users,
  restaurant_id uuid not null references restaurants,
  bill_amount integer not null,
  discount integer not null default 0,
  discount_source text,
  discount_percent integer,
  -- The booking whose kept offer gave the discount.
  offer_booking_id uuid references bookings,
  promo_used integer not null,
  payable integer not null,
  cashback integer not null default 0,
  gateway_order_id text not null unique,
  status text not null default 'created'
    check (status in ('created', 'paid', 'failed', 'refunded')),
  failure text check (failure in ('declined', 'cancelled', 'abandoned')),
  receipt_code text,
  refund_reason text,
  created_at timestamptz not null,
  expires_at timestamptz not null,
  paid_at timestamptz,
  refunded_at timestamptz,
  -- When the gateway is next asked about it or, once refunded, told to return its money.
  follow_up_at timestamptz,
  constraint payment_adds_up check (payable = bill_amount - discount - promo_used),
  constraint payable_is_a_rupee_or_more check (payable >= 100),
  constraint bill_is_within_limit check (bill_amount <= 50000000),
  constraint discount_is_within_limit check (discount between 0 and bill_amount / 2),
  constraint promo_is_within_limit check (promo_used between 0 and (bill_amount - discount) / 4),
  constraint cashback_is_within_limit check (cashback between 0 and least(payable / 5, 25000)),
  constraint paid_payment_has_receipt
    check (status <> 'paid' or paid_at is not null and receipt_code is not null)
);
create unique index on payments (receipt_code) where receipt_code is not null;
create unique index booked_offer_is_used_once on payments (offer_booking_id)
  where offer_booking_id is not null and status in ('created', 'paid');
create index payments_by_diner on payments (user_id, created_at, id);
create index open_payments_by_diner on payments (user_id) where status = 'created';
create index payments_by_restaurant on payments (restaurant_id, paid_at, id)
  where paid_at is not null;
create index payments_for_trending on payments (paid_at) where status = 'paid';
create index payments_to_follow_up on payments (follow_up_at) where follow_up_at is not null;

create function refuse_change() returns trigger language plpgsql as $$
begin
  raise check_violation using message = tg_name, constraint = tg_name;
end
$$;

create trigger payment_settles_once before update of status on payments for each row
  when ((old.status, new.status) not in (
    ('created', 'paid'), ('created', 'failed'), ('paid', 'refunded'), ('failed', 'refunded')
  ))
  execute function refuse_change();

-- Credit by the date on which it lapses. `remaining` leaves out what open payments hold.
create table promo_credits (
  id uuid primary key default gen_random_uuid(),
  serial bigint generated always as identity,
  user_id uuid not null references users,
  -- The payment whose cashback this is.
  earned_by uuid unique references payments,
  remaining integer not null check (remaining >= 0),
  -- What expiry took, which a refund must not take again.
  lapsed integer not null default 0,
  expires_at date not null
);
create index live_credits_by_diner on promo_credits (user_id, expires_at, serial)
  where remaining > 0;
create index live_credits_by_expiry on promo_credits (expires_at) where remaining > 0;

create function count_promo_balance() returns trigger language plpgsql as $$
begin
  update users set promo_balance = promo_balance + new.remaining - coalesce(old.remaining, 0)
  where id = new.user_id;
  return null;
end
$$;

create trigger credits_make_the_balance after insert or update of remaining on promo_credits
  for each row execute function count_promo_balance();

-- Which credits a payment drew on, so that a failure or a refund can put each back.
create table promo_draws (
  payment_id uuid not null references payments,
  credit_id uuid not null references promo_credits,
  amount integer not null check (amount > 0),
  primary key (payment_id, credit_id)
);

create table promo_ledger (
  id bigint generated always as identity,
  user_id uuid not null references users,
  amount integer not null check (amount <> 0),
  kind text not null
    check (kind in ('cashback', 'billRedeem', 'ticketRedeem', 'expiry', 'refund')),
  ref_id uuid not null,
  expires_at date,
  created_at timestamptz not null,
  primary key (user_id, id),
  constraint ledger_sign_suits_kind check (kind = 'refund' or (kind = 'cashback') = (amount > 0))
);
create unique index payment_is_entered_once on promo_ledger (ref_id, kind, (amount > 0))
  where kind <> 'expiry';

create trigger ledger_is_append_only before update or delete or truncate on promo_ledger
  for each statement execute function refuse_change();
