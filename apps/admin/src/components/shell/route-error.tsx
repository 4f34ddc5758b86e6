import { Compass } from 'lucide-react';
import { type ReactNode } from 'react';
import { useRouteError } from 'react-router';

import { Page } from '@/components/ui/page';
import { EmptyState } from '@/components/ui/states';

/** A page that broke or, with no error, an address that has none. */
export function RouteError(): ReactNode {
  const isMissing = !useRouteError();
  return (
    <Page title={isMissing ? 'Page not found' : 'Something went wrong'}>
      <EmptyState
        icon={Compass}
        title={isMissing ? 'The link may be old, or mistyped' : 'Reloading usually puts it right'}
      >
        {/* A full load, which also picks up a newer console. */}
        <a href={import.meta.env.BASE_URL} className="link">
          Open the overview
        </a>
      </EmptyState>
    </Page>
  );
}
