import { createDatabaseIfMissing, migrate } from '@aaiye/backend/core/migrate';

import { onServer, uniqueName, urlOf } from './databases';

/** Migrates one database for a run's tests to copy, and drops them all afterwards. */
export default async function setUp() {
  const template = uniqueName('aaiye_test');
  await createDatabaseIfMissing(urlOf(template));
  await migrate(urlOf(template));
  process.env.TEST_TEMPLATE = template;

  return async () => {
    const left = await onServer(`select datname from pg_database where datname ^@ '${template}'`);
    // Each drop waits for a checkpoint, which several can share.
    while (left.length) {
      await Promise.all(
        left.splice(0, 10).map(({ datname }) => onServer(`drop database ${datname} with (force)`)),
      );
    }
  };
}
