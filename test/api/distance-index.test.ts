import { insertImported } from '@aaiye/backend/queries/import/restaurants';
import sql from 'sql-template-tag';
import { expect, test } from 'vitest';

import { useWorld } from '../support/use-world';

const { db, city } = await useWorld();

test('restaurants imported in order along one line keep the distance index small', async () => {
  const blank = {
    cityId: city.id,
    name: 'Dhaba',
    address: '',
    locality: '',
    cuisines: [],
    costForTwo: 0,
    hours: [],
  };
  await insertImported(
    db,
    Array.from({ length: 1500 }, (_, n) => ({
      ...blank,
      importKey: String(n),
      lat: 19 + n / 10_000,
      lng: 72.87,
    })),
  );
  const { pages } = await db.one<{ pages: number }>(
    sql`select pg_relation_size('restaurants_by_distance') / 8192 as pages`,
  );
  expect(pages).toBeLessThan(100);
});
