import { type ReactNode, useEffect, useRef } from 'react';
import { Outlet, ScrollRestoration, useLocation } from 'react-router';

import { useSession } from '@/api/session';

import { Sidebar } from './sidebar';
import { SignIn } from './sign-in';

export function Shell(): ReactNode {
  const { session } = useSession();
  const { pathname } = useLocation();
  const main = useRef<HTMLElement>(null);

  // The keyboard starts each page at its content, not at the top of the menu.
  useEffect(() => {
    if (!main.current?.contains(document.activeElement))
      main.current?.focus({ preventScroll: true });
  }, [pathname, session]);

  if (!session) return <SignIn />;
  return (
    <div className="flex">
      <Sidebar user={session.user} />
      <main ref={main} tabIndex={-1} className="min-w-0 flex-1 outline-none">
        <Outlet />
      </main>
      <ScrollRestoration />
    </div>
  );
}
