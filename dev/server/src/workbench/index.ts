import { createRequire } from 'node:module';
import path from 'node:path';

import express, { Router } from 'express';

import { workbenchPage } from './page';
import { THEME_CSS } from './theme';

const PUBLIC = path.join(import.meta.dirname, '../../public');

const fromApp = createRequire(path.join(import.meta.dirname, '../../../../apps/mobile/'));
const APP_ASSETS = [
  './assets/mark.svg',
  '@expo-google-fonts/comfortaa/700Bold/Comfortaa_700Bold.ttf',
  '@expo-google-fonts/figtree/400Regular/Figtree_400Regular.ttf',
  '@expo-google-fonts/figtree/600SemiBold/Figtree_600SemiBold.ttf',
].map((asset) => fromApp.resolve(asset));

/** The page at /dev, with its script, styles, and the app's own mark and fonts. */
export function workbench(consoleUrl?: string): Router {
  const router = Router()
    .get('/', (_req, res) => res.send(workbenchPage(consoleUrl)))
    .get('/theme.css', (_req, res) => res.type('css').send(THEME_CSS));
  for (const file of APP_ASSETS) {
    const { dir, base } = path.parse(file);
    router.get(`/${base}`, (_req, res) => res.sendFile(base, { root: dir }));
  }
  return router.use(express.static(PUBLIC));
}
