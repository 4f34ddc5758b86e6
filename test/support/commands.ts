import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createServer } from 'node:net';

import { onTestFinished } from 'vitest';

import { ROOT } from './expo-export';

/** Starts an npm script with only the given settings, and stops it when the test ends. */
export function npmRun(script, settings = {}, args = []) {
  const inherited = Object.entries(process.env).filter(([name]) =>
    /^(PATH|HOME|TMPDIR|PG\w+)$/.test(name),
  );
  const child = spawn('npm', ['run', '--silent', '--no-update-notifier', script, '--', ...args], {
    cwd: ROOT,
    env: { ...Object.fromEntries(inherited), ...settings },
  });
  let output = '';
  for (const stream of [child.stdout, child.stderr]) {
    stream.setEncoding('utf8').on('data', (text) => (output += text));
  }
  // Every process that the script starts shares its output, which closes only when all have ended.
  const ended = once(child, 'close').then(([status]) => ({ status, output }));
  const stop = () => {
    child.kill();
    return ended;
  };
  onTestFinished(stop);

  /** Waits until the script has printed the pattern, and gives its first group. */
  async function printed(pattern) {
    while (!pattern.test(output)) {
      const next = await Promise.race([once(child.stdout, 'data'), ended]);
      if ('status' in next) throw new Error(`${script} ended before ${pattern}:\n${output}`);
    }
    return output.match(pattern)[1];
  }
  return { ended, printed, stop };
}

/** A loopback port that is held until the test ends. */
export async function holdPort(onConnection?) {
  const server = createServer(onConnection).listen(0, '127.0.0.1');
  await once(server, 'listening');
  const release = () => new Promise((resolve) => server.close(resolve));
  onTestFinished(release);
  return { port: server.address().port, release };
}
