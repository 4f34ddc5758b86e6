import sql from 'sql-template-tag';

/** The records with most behind them, of those that the files in data/ have loaded. */
export async function heavyRecords(world) {
  const withMost = (rows) =>
    world.db.one(sql`
      select id from (${rows}) as owners (id) where id is not null
      group by id order by count(*) desc limit 1`);
  async function signIn({ id }) {
    const { phone } = await world.db.one(sql`select phone from users where id = ${id}`);
    return { id, ...(await world.signIn(phone)) };
  }

  return {
    city: await withMost(sql`select city_id from restaurants`),
    festival: await withMost(sql`select festival_id from offers`),
    restaurant: await withMost(sql`select restaurant_id from payments`),
    event: await withMost(sql`select event_id from payments`),
    admin: await signIn(await withMost(sql`select admin_id from audit_entries`)),
    diner: await signIn(await withMost(sql`select user_id from payments`)),
  };
}
