-- Up Migration

-- Deleting a review erases its stars and text but keeps the row, which the author's next review
-- of the restaurant fills again. So deleting and rewriting sheds neither `hidden` nor a report.
create table reviews (
  id uuid primary key default gen_random_uuid(),
  user_id uuid not null references users,
  restaurant_id uuid not null references restaurants,
  stars integer check (stars between 1 and 5),
  text text,
  hidden boolean not null default false,
  created_at timestamptz not null,
  edited_at timestamptz,
  deleted boolean not null generated always as (stars is null) stored,
  shown boolean not null generated always as (stars is not null and not hidden) stored,
  constraint one_review_each unique (user_id, restaurant_id),
  constraint review_is_whole check ((stars is null) = (text is null))
);
create index reviews_by_restaurant on reviews (restaurant_id, created_at, id) where shown;
create index reviews_hidden on reviews (created_at, id) where hidden;

create table review_reports (
  review_id uuid not null references reviews,
  user_id uuid not null references users,
  reason text not null,
  created_at timestamptz not null,
  decided_at timestamptz,
  constraint one_report_each primary key (review_id, user_id)
);
create index review_reports_undecided on review_reports (review_id) where decided_at is null;

-- How many shown reviews give 1 star, 2 stars, and so on.
alter table restaurants add column rating_spread integer[] not null default '{0,0,0,0,0}';

-- Works from the restaurant's own row, which PostgreSQL reads again after waiting for its lock.
-- A recount of the reviews would miss those committed during the wait, and grow with their number.
create function count_stars() returns trigger language plpgsql as $$
begin
  execute format($sql$
    update restaurants r set (rating_spread, rating_count, rating_avg) = (
      select array_agg(had + gained order by stars), sum(had + gained),
        coalesce(sum((had + gained) * stars)::double precision / nullif(sum(had + gained), 0), 0)
      from unnest(r.rating_spread, change.spread) with ordinality as _ (had, gained, stars)
    )
    from (
      select restaurant_id, array_agg(gained order by star) as spread from (
        select restaurant_id, star, sum(sign * (stars = star)::integer) as gained
        from (%s) changed, generate_series(1, 5) star
        where shown group by restaurant_id, star
      ) by_star
      group by restaurant_id having bool_or(gained <> 0)
    ) change
    where r.id = change.restaurant_id
  $sql$, changed_rows(tg_op));
  return null;
end
$$;

create trigger count_inserted after insert on reviews
  referencing new table as new_rows execute function count_stars();
create trigger count_updated after update on reviews
  referencing old table as old_rows new table as new_rows execute function count_stars();
create trigger count_deleted after delete on reviews
  referencing old table as old_rows execute function count_stars();
