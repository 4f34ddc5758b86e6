import { BRAND } from '@aaiye/rules/brand';
import { ChevronLeft } from 'lucide-react';
import { type ReactNode } from 'react';
import { Link } from 'react-router';

interface Props {
  title: string;
  hint?: ReactNode;
  /** Controls at the far end of the title. */
  actions?: ReactNode;
  children?: ReactNode;
}

export function Page({
  title,
  hint,
  actions,
  back,
  children,
}: Props & { back?: { to: string; label: string } }): ReactNode {
  return (
    <div className="mx-auto flex max-w-6xl flex-col gap-5 px-5 py-6 lg:px-8">
      <title>{`${title} · ${BRAND.name} console`}</title>
      <div className="flex flex-wrap items-end gap-3">
        <div className="min-w-0 flex-1 basis-64">
          {back && (
            <Link
              to={back.to}
              aria-label={`Back to ${back.label}`}
              className="link -ml-1 inline-flex items-center py-1 text-sm"
            >
              <ChevronLeft size={16} />
              {back.label}
            </Link>
          )}
          <h1 className="font-rounded py-1.5 text-2xl font-bold tracking-tight wrap-anywhere">
            {title}
          </h1>
          {hint && <div className="text-ink-soft max-w-3xl">{hint}</div>}
        </div>
        {actions}
      </div>
      {children}
    </div>
  );
}

/** A titled card. */
export function Panel({ title, hint, actions, children }: Props): ReactNode {
  return (
    <section
      aria-label={title}
      className="rounded-card bg-panel flex min-w-0 flex-col gap-4 border p-5"
    >
      <div className="flex flex-wrap items-center gap-3">
        <div className="flex-1 basis-48">
          <h2 className="font-rounded text-lg font-bold tracking-tight">{title}</h2>
          {hint && <div className="text-ink-soft text-sm">{hint}</div>}
        </div>
        {actions}
      </div>
      {children}
    </section>
  );
}
