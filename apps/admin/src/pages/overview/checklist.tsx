import { type FirstSteps } from '@aaiye/schemas/admin/overview';
import clsx from 'clsx';
import { Check } from 'lucide-react';
import { type ReactNode } from 'react';

import { ButtonLink } from '@/components/ui/button';
import { Panel } from '@/components/ui/page';

interface Step {
  name: keyof FirstSteps;
  title: string;
  hint: string;
  /** Labels by address. */
  links: Record<string, string>;
}

const STEPS: Step[] = [
  {
    name: 'city',
    title: 'Add a city',
    hint: 'Diners pick one when they first open the app.',
    links: { '/cities/new': 'New city' },
  },
  {
    name: 'restaurant',
    title: 'List its restaurants',
    hint: 'One at a time, or a whole spreadsheet.',
    links: { '/restaurants/new': 'New restaurant', '/import': 'Upload a file' },
  },
  {
    name: 'slots',
    title: 'Open tables for booking',
    hint: 'A restaurant needs hours, slots and seats.',
    links: { '/restaurants': 'Set hours and slots' },
  },
  {
    name: 'staff',
    title: 'Give staff their desk',
    hint: 'They answer bookings in the same app.',
    links: { '/team': 'Assign staff' },
  },
  {
    name: 'offer',
    title: 'Put up an offer',
    hint: 'It shows on Home and on the restaurant.',
    links: { '/offers/new': 'New offer' },
  },
];

export function Checklist({ done }: { done: FirstSteps }): ReactNode {
  const next = STEPS.find(({ name }) => !done[name]);
  return (
    <Panel
      title={next ? 'First steps' : 'Ready for diners'}
      hint="Charts take this place after the first booking or payment."
    >
      <ol>
        {STEPS.map(({ name, title, hint, links }, index) => (
          <li key={name} className="flex items-start gap-4 border-t py-4 last:pb-0">
            <span
              className={clsx(
                'font-rounded grid size-11 shrink-0 place-items-center rounded-full font-bold',
                done[name] ? 'bg-good-wash text-good' : 'bg-well',
              )}
            >
              {done[name] ? <Check role="img" aria-label="Done" size={20} /> : index + 1}
            </span>
            <div className="flex flex-1 flex-wrap items-center gap-2">
              <div className="basis-full lg:flex-1">
                <h3 className="font-semibold">{title}</h3>
                <p className="text-ink-soft text-sm">{hint}</p>
              </div>
              {Object.entries(links).map(([to, label], position) => (
                <ButtonLink
                  key={to}
                  to={to}
                  look={name === next?.name && position === 0 ? 'primary' : 'quiet'}
                >
                  {label}
                </ButtonLink>
              ))}
            </div>
          </li>
        ))}
      </ol>
    </Panel>
  );
}
