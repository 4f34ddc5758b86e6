-- Up Migration
-- A store reports a renewal only once the period has ended, so a renewing member has a day more.
alter table memberships add column benefits_until date generated always as (
  case status
    when 'active' then current_period_end + 1
    when 'cancelledPendingEnd' then current_period_end
  end
) stored;

create or replace function memberships_on(day date) returns setof memberships
language sql stable parallel safe as $$
  select * from memberships where benefits_until >= day
$$;

create index restaurants_with_member_deals on restaurants (city_id, member_partner, five_star_buffet)
  where listed and (member_partner or five_star_buffet);
