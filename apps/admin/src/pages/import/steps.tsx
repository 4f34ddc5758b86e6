import clsx from 'clsx';
import { Check } from 'lucide-react';
import { type ReactNode, useEffect, useRef } from 'react';

const STEPS = ['Upload', 'Columns', 'Preview', 'Import'] as const;
export type Step = (typeof STEPS)[number] | 'Done';

export function Steps({ current }: { current: Step }): ReactNode {
  const list = useRef<HTMLOListElement>(null);
  const reached = current === 'Done' ? STEPS.length : STEPS.indexOf(current);
  // The button that led here is gone, so each step starts the keyboard and the eye at its top.
  useEffect(() => list.current?.focus(), [current]);
  return (
    <ol
      ref={list}
      tabIndex={-1}
      aria-label="Steps"
      className="flex scroll-mt-48 flex-wrap gap-x-6 gap-y-2 text-sm font-semibold outline-none"
    >
      {STEPS.map((step, index) => (
        <li
          key={step}
          aria-current={index === reached && 'step'}
          className={clsx('flex items-center gap-2', index !== reached && 'text-ink-soft')}
        >
          <span
            className={clsx('grid size-7 place-items-center rounded-full', {
              'bg-good-wash text-good': index < reached,
              'bg-action text-on-action': index === reached,
              'bg-well': index > reached,
            })}
          >
            {index < reached ? <Check size={15} /> : index + 1}
          </span>
          {step}
        </li>
      ))}
    </ol>
  );
}
