import { createRequire } from 'node:module';
import path from 'node:path';

import express, { type ErrorRequestHandler, Router } from 'express';

import { consoleHeaders } from './security';

/** Where `npm run build` puts the console, wherever the server is started from. */
export function builtConsole(): string {
  const manifest = createRequire(import.meta.url).resolve('@aaiye/admin/package.json');
  return path.join(path.dirname(manifest), 'dist');
}

const plainRefusal: ErrorRequestHandler = (error, _req, res, next) =>
  error.status < 500 ? res.sendStatus(error.status) : next(error);

/** Serves the built console at /admin. Any address there with no extension is one of its pages. */
export function consolePages(root: string): Router {
  const pages = Router()
    .get(/^[^.]*$/, (_req, res) => res.sendFile('index.html', { root }))
    .use('/assets', express.static(path.join(root, 'assets'), { immutable: true, maxAge: '1y' }))
    .use(express.static(root, { fallthrough: false }), plainRefusal);
  return Router().use('/admin', consoleHeaders, pages);
}
