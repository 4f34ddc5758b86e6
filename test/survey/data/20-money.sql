-- A third of meals are paid for in the app, and all of those at the busiest or by the regular.
create temporary table sales as
select row_number() over (order by at, user_id) as n, * from (
  select user_id, restaurant_id, null::uuid as event_id, null::uuid as tier_id, ended_at as at
  from meals, heavy where n % 3 = 0 or restaurant_id = busiest or user_id = regular
  union all
  select case when t.n % 50 = 0 and k = 1 then regular else pg_temp.diner(3 * t.n + k) end,
    null, event_id, t.id, least(starts_at, pg_temp.today()) - k % 20 * interval '1 day'
  from heavy, lateral (
    select row_number() over (order by e.id) as n, event_id, t.id, starts_at
    from events e join event_tiers t on event_id = e.id and position = 1
  ) t, generate_series(1, case event_id when stadium then pg_temp.scaled(2000) else 2 end) as k
) sold;

call pg_temp.begin_bulk_load('payments');
call pg_temp.begin_bulk_load('tickets');
call pg_temp.begin_bulk_load('promo_credits');
call pg_temp.begin_bulk_load('promo_ledger');
alter table payments disable trigger user;
alter table promo_credits disable trigger user;

insert into payments (
  id, user_id, restaurant_id, event_id, tier_id, qty, bill_amount, promo_used, payable, cashback,
  gateway_order_id, receipt_code, status, created_at, expires_at, paid_at, refunded_at, refund_reason
)
select lpad(to_hex(n), 32, '0')::uuid, user_id, restaurant_id, event_id, tier_id,
  case when event_id is not null then 2 end, 150000, 0, 150000,
  case when event_id is null then 7500 else 0 end, code, code,
  case when n % 50 = 0 then 'refunded' else 'paid' end, at, at, at,
  case when n % 50 = 0 then at + interval '1 hour' end, case when n % 50 = 0 then 'Charged twice' end
from sales, lpad(n::text, 8, '0') as code;

insert into tickets (id, qty, qr_code, short_code)
select id, qty, receipt_code, receipt_code from payments where event_id is not null;

update tier_loads set sold = ordered, seats = seats + ordered
from (select tier_id as id, sum(qty) as ordered from payments where status = 'paid' group by 1) tier
where tier_id = tier.id;

insert into promo_credits (id, user_id, earned_by, remaining, lapsed, expires_at)
select id, user_id, id, cashback * is_live::integer, cashback * (not is_live)::integer, last_day
from payments, lateral (select paid_at::date + 60) as _ (last_day),
  lateral (select last_day >= pg_temp.today()) as __ (is_live)
where status = 'paid' and cashback > 0;

insert into promo_ledger (user_id, amount, kind, ref_id, expires_at, created_at)
select user_id, remaining + lapsed, 'cashback', earned_by, expires_at, expires_at - 60
from promo_credits order by user_id, serial;

update users set promo_balance = credit
from (select user_id, sum(remaining) as credit from promo_credits group by 1) wallet
where id = user_id and credit > 0;

select add_to_total('credit', to_char(expires_at, 'YYYY-MM-DD'), sum(remaining))
from promo_credits group by expires_at;

alter table payments enable trigger user;
alter table promo_credits enable trigger user;
call pg_temp.end_bulk_load();

-- As the trending job would have kept it.
update restaurants set trending_score = trending_score + bills
from (
  select restaurant_id, count(*) as bills from payments
  where status = 'paid' and paid_at >= pg_temp.today() - 14 group by 1
) recent where id = restaurant_id;

insert into memberships (
  user_id, plan_id, status, current_period_end, external_subscription_id, check_at
)
select pg_temp.diner(n), 'khaas-monthly', 'active', pg_temp.today() + 2 + n % 28, 'member-' || n,
  pg_temp.today() + 2
from generate_series(1, pg_temp.scaled(1000)) as n;
