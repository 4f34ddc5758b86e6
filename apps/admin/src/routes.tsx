import { type ComponentType } from 'react';
import { createBrowserRouter, type RouteObject } from 'react-router';

import { RouteError } from '@/components/shell/route-error';
import { Shell } from '@/components/shell/shell';

function page(path: string, load: () => Promise<{ default: ComponentType }>): RouteObject {
  return { path, index: path === '', lazy: async () => ({ Component: (await load()).default }) };
}

/** An editor's `:id` is `new` for a record that is being added. */
const PAGES = [
  page('', () => import('@/pages/overview/overview')),
  page('settlements', () => import('@/pages/settlements/settlements')),
  page('cities', () => import('@/pages/cities/city-list')),
  page('cities/:id', () => import('@/pages/cities/city-editor')),
  page('import', () => import('@/pages/import/import-start')),
  page('import/:id', () => import('@/pages/import/import-page')),
  page('restaurants', () => import('@/pages/restaurants/restaurant-list')),
  page('restaurants/schedules', () => import('@/pages/restaurants/bulk-schedules')),
  page('restaurants/:id', () => import('@/pages/restaurants/restaurant-editor')),
  page('restaurants/:id/menu', () => import('@/pages/menus/menu-editor')),
  page('offers', () => import('@/pages/offers/offer-list')),
  page('offers/:id', () => import('@/pages/offers/offer-editor')),
  page('festivals', () => import('@/pages/festivals/festival-list')),
  page('festivals/:id', () => import('@/pages/festivals/festival-editor')),
  page('events', () => import('@/pages/events/event-list')),
  page('events/:id', () => import('@/pages/events/event-editor')),
  page('support', () => import('@/pages/support/support-search')),
  page('support/people/:id', () => import('@/pages/support/person-page')),
  page('support/payments/:id', () => import('@/pages/support/payment-page')),
  page('reviews', () => import('@/pages/reviews/review-list')),
  page('team', () => import('@/pages/team/team-list')),
  page('team/:id', () => import('@/pages/team/member-editor')),
  page('deletions', () => import('@/pages/deletions/deletion-list')),
  page('audit', () => import('@/pages/audit/audit-log')),
  { path: '*', Component: RouteError },
];

export const router = createBrowserRouter(
  [
    {
      path: '/',
      Component: Shell,
      ErrorBoundary: RouteError,
      HydrateFallback: () => null,
      // This boundary is inside the shell, so the menu outlasts a broken page.
      children: [{ ErrorBoundary: RouteError, children: PAGES }],
    },
  ],
  { basename: '/admin' },
);
