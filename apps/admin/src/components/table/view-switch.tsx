import { type ReactNode } from 'react';

import { Button } from '@/components/ui/button';

interface Props<View extends string> {
  label: string;
  views: Record<View, string>;
  current: View;
  onChoose: (view: string) => void;
}

/** Chooses which of a page's lists is on show. */
export function ViewSwitch<View extends string>({
  label,
  views,
  current,
  onChoose,
}: Props<View>): ReactNode {
  return (
    <div role="group" aria-label={label} className="flex flex-wrap gap-2">
      {Object.entries<string>(views).map(([view, words]) => (
        <Button
          key={view}
          look={view === current ? 'primary' : 'quiet'}
          aria-pressed={view === current}
          onClick={() => onChoose(view)}
        >
          {words}
        </Button>
      ))}
    </div>
  );
}
