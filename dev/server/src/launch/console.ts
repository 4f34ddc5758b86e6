import { once } from 'node:events';
import { createServer } from 'node:http';
import path from 'node:path';

import express from 'express';
import { createServer as createVite, type Plugin } from 'vite';

import { LOOPBACK, type Serving } from './ports';

const codeNotification: Plugin = {
  name: 'code-notification',
  transformIndexHtml: () => [
    { tag: 'link', attrs: { rel: 'stylesheet', href: '/dev/console-code.css' } },
    { tag: 'script', attrs: { type: 'module', src: '/dev/console-code.js' } },
  ],
};

/** Serves the console with hot reload, on loopback even with --lan. Gives the way to stop it. */
export async function startConsole(serving: Serving): Promise<() => Promise<void>> {
  const api = `http://${LOOPBACK}:${serving.serverPort}`;
  const app = express().get('/', (_req, res) => res.redirect('/admin'));
  const server = createServer(app);
  const vite = await createVite({
    root: path.join(import.meta.dirname, '../../../../apps/admin'),
    logLevel: 'warn',
    clearScreen: false,
    plugins: [codeNotification],
    // As middleware, because Vite's own server would end the whole process on a signal.
    server: { middlewareMode: true, ws: { server }, proxy: { '/api/': api, '/dev/': api } },
  });
  app.use(vite.middlewares);
  await once(server.listen(serving.consolePort, LOOPBACK), 'listening');
  return async () => {
    server.close().closeAllConnections();
    await vite.close();
  };
}
