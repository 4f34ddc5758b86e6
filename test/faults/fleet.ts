import { fork } from 'node:child_process';
import { once } from 'node:events';
import { rm } from 'node:fs/promises';
import path from 'node:path';
import { text } from 'node:stream/consumers';

import { buildBackend } from '../support/build-importer';
import { clientOf, ok } from '../support/client';

/** Two server processes on one database. One that is killed is replaced by a new one. */
export async function startFleet(databaseUrl, outsideUrl) {
  const folder = await buildBackend(path.join(import.meta.dirname, 'server.ts'));

  const started = [];
  const crash = new AbortController();
  let isStopping = false;

  function launch() {
    const name = `server-${started.length}`;
    const child = fork(path.join(folder, 'server.js'), {
      env: { ...process.env, DATABASE_URL: databaseUrl, OUTSIDE_URL: outsideUrl, PGAPPNAME: name },
      execArgv: [],
      stdio: ['ignore', 'pipe', 'inherit', 'ipc'],
    });
    const server = {
      name,
      pid: child.pid,
      isAlive: false,
      log: text(child.stdout),
      ready: once(child, 'message').then(([port]) => (server.url = `http://127.0.0.1:${port}`)),
      ended: once(child, 'exit').then(([status, signal]) => {
        server.isAlive = false;
        if (signal !== 'SIGKILL') crash.abort(new Error(`A server ended by itself (${status})`));
        else if (!isStopping) start();
      }),
      tell: (command) => ok(clientOf(server.url).post(command)),
      callUp() {
        server.isAlive = true;
        child.send('serve');
      },
      kill() {
        server.isAlive = false;
        child.kill('SIGKILL');
        return server.ended;
      },
    };
    started.push(server);
    return server;
  }

  // Loading the code is most of a start, so that is done ahead.
  const spares = [launch(), launch()];
  function start() {
    spares.shift().callUp();
    spares.push(launch());
  }

  const alive = () => started.filter(({ isAlive }) => isAlive);
  start();
  start();
  return {
    /** Those that take requests now, which may be none. */
    serving: () => alive().filter(({ url }) => url),
    withPid: (wanted) => started.findLast(({ pid }) => pid === wanted),
    allReady: () => Promise.all(alive().map(({ ready }) => ready)),
    /** Rejects if a server ever ends without being killed. */
    crashed: once(crash.signal, 'abort').then(() => crash.signal.throwIfAborted()),
    /** Ends them all, and gives every line that any of them logged. */
    async stop() {
      isStopping = true;
      await Promise.all(started.map((server) => server.kill()));
      await rm(folder, { recursive: true, force: true });
      const logs = await Promise.all(started.map(({ log }) => log));
      // What follows the last line break was cut short by the kill.
      return logs.flatMap((log) => log.split('\n').slice(0, -1)).map((line) => JSON.parse(line));
    },
  };
}
