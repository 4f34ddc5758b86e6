import { consolePages } from '@aaiye/backend/api/console';
import { runProgram, stopOnSignal } from '@aaiye/backend/core/program';
import { markdownTable } from 'markdown-table';

import { atEnd, cleanUp } from '../../bench/src/cleanup';
import { NOW, RAISED_LIMITS } from '../../bench/src/conditions';
import { provideDatabase } from '../../bench/src/databases';
import { readOptions } from '../../bench/src/options';
import buildConsole from '../journeys/support/build-console';
import { startWorld } from '../support/world';
import { timeCommands } from './commands';
import { heavyRecords } from './heavy-records';
import { timeJobs } from './jobs';
import { PAGES, timePages } from './pages';
import { timeRoutes } from './routes';

const HISTORY = new URL('data/', import.meta.url);
/** Less than either of these is noise. */
const GROWTH = { times: 2, ms: 2 };

async function timeEverything(databaseUrl, pages, isWanted) {
  const world = await startWorld({ databaseUrl, pages, limits: RAISED_LIMITS });
  atEnd(world.stop);
  await world.server.jobs.stop();
  const site = { world, heavy: await heavyRecords(world), isWanted };
  world.admin = site.heavy.admin;
  const timings = new Map();
  async function record(results) {
    for await (const [name, ms] of results) timings.set(name, ms);
  }

  // The data is laid out around the benchmark's evening, and the requests around the tests' day.
  const { clock } = world.standIns;
  const testsDay = clock.now();
  clock.set(NOW);
  await record(timeJobs(site));
  clock.set(testsDay);
  for (const time of [timePages, timeRoutes, timeCommands]) await record(time(site));
  return timings;
}

/** Those that grow come first, and then the slowest. */
function tableOf(sizes, timings) {
  const rows = [...timings[0].keys()]
    .map((name) => {
      const spans = timings.map((each) => each.get(name));
      const [first, last] = [spans[0], spans.at(-1)];
      const grows = last > first * GROWTH.times && last > first + GROWTH.ms;
      const figures = [...spans, last / first].map((figure) => figure.toFixed(1));
      return { grows, last, cells: [name, ...figures, grows ? 'GROWS' : ''] };
    })
    .sort((a, b) => b.grows - a.grows || b.last - a.last);
  const headings = ['work', ...sizes.map((size) => `${size}, ms`), 'ratio', ''];
  return markdownTable([headings, ...rows.map(({ cells }) => cells)], { align: [...'lrrr'] });
}

async function survey() {
  const options = readOptions();
  const isWanted = (name) => options.only.some((prefix) => name.startsWith(prefix));
  let pages;
  if (PAGES.some(({ name }) => isWanted(name))) {
    const removeBuild = await buildConsole();
    if (removeBuild) atEnd(removeBuild);
    pages = consolePages(process.env.CONSOLE_BUILD);
  }

  const keep = options.keep && `${options.keep}_survey`;
  const timings = [];
  for (const size of options.size) {
    const databaseUrl = await provideDatabase(size, { ...options, keep }, HISTORY);
    console.error(`Timing the ${size} size`);
    timings.push(await timeEverything(databaseUrl, pages, isWanted));
  }
  console.log(tableOf(options.size, timings));
}

stopOnSignal(cleanUp);
runProgram(() => survey().finally(cleanUp));
