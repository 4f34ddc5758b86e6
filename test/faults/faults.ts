import sql from 'sql-template-tag';

/** Strikes one of the servers, once both are up. */
const atServer = (strike) => async (scene) => {
  await scene.fleet.allReady();
  await strike(scene.dice.pick(scene.fleet.serving()), scene);
};

const cutConnections = (server, { world }) =>
  world.db.run(sql`
    select pg_terminate_backend(pid) from pg_stat_activity
    where datname = current_database() and application_name = ${server.name}`);

const outagesOf = (service) => ({
  [`${service}: down`]: ({ outside, dice }) =>
    outside.spoil(service, dice.between(3, 20), ({ hangUp }) => hangUp()),
  [`${service}: done, but the answer is lost`]: ({ outside, dice }) =>
    outside.spoil(service, dice.between(2, 10), ({ carryOut, hangUp }) => carryOut().then(hangUp)),
  [`${service}: done, but the caller is killed`]: ({ outside, fleet }) =>
    outside.spoil(service, 1, ({ carryOut, pid }) => carryOut().then(fleet.withPid(pid).kill)),
});

/** Each resolves once it has struck. */
export const FAULTS = {
  'server: killed': atServer((server) => server.kill()),
  'server: both killed': atServer((_, { fleet }) =>
    Promise.all(fleet.serving().map((server) => server.kill())),
  ),
  'server: killed just after a commit': atServer((server) =>
    Promise.allSettled([server.tell('/after-commit/kill'), server.ended]),
  ),
  'database: connections cut': atServer(cutConnections),
  'database: connections cut again and again': atServer(async (server, scene) => {
    for (let cuts = 0; cuts < 10; cuts++) {
      await cutConnections(server, scene);
      await scene.network.afterCalls(3);
    }
  }),
  'database: committed, but the answer is lost': atServer((server) =>
    server.tell('/after-commit/lose'),
  ),
  ...outagesOf('payments'),
  'payments: done, but never answered': ({ outside }) =>
    outside.spoil('payments', 2, ({ carryOut }) => carryOut()),
  ...outagesOf('push'),
  ...outagesOf('mail'),
};
