-- Up Migration
alter table restaurants
  add column pure_veg boolean not null default false,
  add column jain boolean not null default false,
  add column halal boolean not null default false,
  -- A trigger on menus keeps these two.
  add column dish_count integer not null default 0,
  add column lists_non_veg boolean not null default false,
  add constraint pure_veg_menu_is_veg check (not (pure_veg and lists_non_veg));

-- A menu is read and saved whole. It is kept apart so that the rows that search scans stay small.
create table menus (
  restaurant_id uuid primary key references restaurants,
  sections jsonb not null
);

create function summarise_menus() returns trigger language plpgsql as $$
begin
  update restaurants r set
    dish_count = jsonb_array_length(jsonb_path_query_array(m.sections, '$[*].dishes[*]')),
    lists_non_veg = jsonb_path_exists(m.sections, '$[*].dishes[*] ? (@.mark != "veg")')
  from new_rows m where r.id = m.restaurant_id;
  return null;
end
$$;

create trigger summarise_inserted after insert on menus
  referencing new table as new_rows execute function summarise_menus();
create trigger summarise_updated after update on menus
  referencing new table as new_rows execute function summarise_menus();

call audit_table('menus', 'restaurant', 'restaurant_id', 'sections');

create table review_replies (
  review_id uuid primary key references reviews,
  text text not null,
  written_by uuid not null references users,
  created_at timestamptz not null,
  edited_by uuid references users,
  edited_at timestamptz
);
create index on review_replies (written_by);
create index on review_replies (edited_by);
