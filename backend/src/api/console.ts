import express, { Router } from 'express';

/** Serves the built console at /admin. Any address there that isn't a file is one of its pages. */
export function consolePages(root: string): Router {
  return Router()
    .use(
      '/admin/assets',
      express.static(`${root}/assets`, { immutable: true, maxAge: '1y', fallthrough: false }),
    )
    .use('/admin', express.static(root, { index: false, redirect: false }))
    .get('/admin{/*page}', (_req, res) => res.sendFile('index.html', { root }));
}
