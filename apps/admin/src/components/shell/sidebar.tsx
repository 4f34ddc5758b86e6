import { BRAND } from '@aaiye/rules/brand';
import { formatMobile } from '@aaiye/rules/phone';
import { authApi } from '@aaiye/schemas/auth';
import { type User } from '@aaiye/schemas/user';
import { LogOut } from 'lucide-react';
import { type ReactNode } from 'react';
import { NavLink } from 'react-router';

import mark from '/mark.png';
import { useWrite } from '@/api/queries';
import { useSession } from '@/api/session';

import { SECTIONS } from './sections';

const ROW =
  'flex min-h-9 w-full items-center gap-2.5 rounded-full px-3 text-sm font-semibold hover:bg-night-raised focus-visible:outline-on-night';
// A narrow window keeps only the icons, and gives the room to its tables.
const WORDS = 'max-md:sr-only';

export function Sidebar({ user }: { user: User }): ReactNode {
  const signOut = useWrite(authApi.signOut);
  return (
    <header className="bg-night text-on-night sticky top-0 flex h-dvh shrink-0 flex-col gap-4 overflow-y-auto p-3 md:w-46 lg:w-56">
      <p className="font-rounded flex items-center gap-2 pt-2 md:px-2 text-xl font-bold">
        <img src={mark} alt="" className="size-9" />
        <span className={WORDS}>{BRAND.name}</span>
      </p>
      <nav aria-label="Console" className="flex flex-1 flex-col gap-3">
        {Object.entries(SECTIONS).map(([group, links]) => (
          <div key={group}>
            <p className="text-on-night-soft px-3 pb-1 text-[11px] font-semibold tracking-widest uppercase max-md:sr-only">
              {group}
            </p>
            {links.map(({ to, label, icon: Icon }) => (
              <NavLink
                key={to}
                to={to}
                title={label}
                className={`${ROW} aria-[current=page]:bg-action aria-[current=page]:text-on-action`}
              >
                <Icon size={17} className="shrink-0" />
                <span className={WORDS}>{label}</span>
              </NavLink>
            ))}
          </div>
        ))}
      </nav>
      <div>
        <p className="text-on-night-soft truncate px-3 text-[13px] max-md:sr-only">
          {user.name || formatMobile(user.phone)}
        </p>
        <button
          type="button"
          title="Sign out"
          className={ROW}
          onClick={() =>
            signOut.mutate({}, { onSettled: () => useSession.setState({ session: null }) })
          }
        >
          <LogOut size={17} />
          <span className={WORDS}>Sign out</span>
        </button>
      </div>
    </header>
  );
}
