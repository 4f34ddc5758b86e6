import { diceFor } from '@aaiye/dev-server/demo/dice';
import { HOUR_MS, later } from '@aaiye/rules/time';

import { castIn } from './cast';
import { FAULTS } from './faults';
import { startFleet } from './fleet';
import { ACTIONS } from './load';
import { networkTo } from './network';
import { serveOutside } from './outside';

const PHONES = 12;
const FAULTS_PER_EVENT = 10;

/** Deals every kind of fault once, in a seeded order, before any comes again. */
function* dealFaults(dice, count) {
  let pack = [];
  for (let dealt = 0; dealt < count; dealt++) {
    if (!pack.length) pack = Object.keys(FAULTS);
    yield* pack.splice(dice.between(0, pack.length - 1), 1);
  }
}

/** Waits between tries grow with age, so each step is longer than the whole storm. */
async function letJobsFinish({ world, fleet }, startedAt) {
  const { clock } = world.standIns;
  await fleet.allReady();
  const stepMs = clock.now() - startedAt + 6 * HOUR_MS;
  for (let steps = 0; steps < 3; steps++) {
    clock.set(later(clock.now(), stepMs));
    for (const server of fleet.serving()) await server.tell('/catch-up');
  }
}

async function loadAndStrike(scene, { seed, faultCount }) {
  const { world, outside, network } = scene;
  const cast = await castIn(world, Math.ceil(faultCount / FAULTS_PER_EVENT));
  const startedAt = world.standIns.clock.now();
  const told = { bookings: [], payments: [], tickets: [] };
  const struck = [];

  async function usePhone(_, serial) {
    const dice = diceFor(`${seed} phone ${serial}`);
    const send = (person, request) => network.send(dice, person, request);
    while (struck.length < faultCount) {
      const event = cast.events[Math.floor(struck.length / FAULTS_PER_EVENT)];
      await dice.pick(ACTIONS)({ dice, send, cast, event, world, told });
    }
  }

  async function strike() {
    const dice = diceFor(`${seed} faults`);
    for (const kind of dealFaults(dice, faultCount)) {
      await network.afterCalls(dice.between(15, 45));
      await FAULTS[kind]({ ...scene, dice });
      struck.push(kind);
    }
    outside.mend();
  }

  await Promise.all([strike(), ...Array.from({ length: PHONES }, usePhone)]);
  await letJobsFinish(scene, startedAt);
  return { cast, told, struck, sent: outside.sent, traffic: network.counts };
}

/** Runs mixed load under faults, lets the servers recover, and gives all that happened. */
export async function runStorm(world, options) {
  // The world's own server only sets the stage: recovery is left to those that were struck.
  await world.server.jobs.stop();
  const outside = await serveOutside(world.standIns);
  const fleet = await startFleet(world.databaseUrl, outside.url);
  const scene = { world, outside, fleet, network: networkTo(fleet, world.standIns.clock) };
  try {
    const storm = await Promise.race([loadAndStrike(scene, options), fleet.crashed]);
    return { ...storm, errors: await fleet.stop() };
  } finally {
    await fleet.stop();
    await outside.close();
  }
}
