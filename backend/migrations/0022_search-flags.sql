-- Up Migration

-- Finds the few that have a rare flag, without a walk of their city. Equal entries are stored once.
drop index restaurants_with_member_deals;
create index restaurants_by_flags on restaurants
  (city_id, pays_in_app, supersaver, member_partner, five_star_buffet, pure_veg, jain, halal)
  where listed
    and (pays_in_app or supersaver or member_partner or five_star_buffet or pure_veg or jain or halal);
