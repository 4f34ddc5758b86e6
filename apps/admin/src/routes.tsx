import { type ComponentType } from 'react';
import { createBrowserRouter, type RouteObject } from 'react-router';

import { RouteError } from '@/components/shell/route-error';
import { Shell } from '@/components/shell/shell';

function page(path: string, load: () => Promise<{ default: ComponentType }>): RouteObject {
  return { path, lazy: async () => ({ Component: (await load()).default }) };
}

/** An editor's `:id` is `new` for a record that is being added. */
const PAGES = [
  page('cities', () => import('@/pages/cities/city-list')),
  page('cities/:id', () => import('@/pages/cities/city-editor')),
];

export const router = createBrowserRouter(
  [
    {
      path: '/',
      Component: Shell,
      ErrorBoundary: RouteError,
      HydrateFallback: () => null,
      children: PAGES,
    },
  ],
  { basename: '/admin' },
);
