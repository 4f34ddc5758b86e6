import clsx from 'clsx';
import { type ReactNode } from 'react';

const TONES = {
  neutral: 'bg-well text-ink-soft',
  good: 'bg-good-wash text-good',
  caution: 'bg-caution-wash text-caution',
  bad: 'bg-bad-wash text-bad',
  gold: 'bg-gold-wash text-gold',
};
export type Tone = keyof typeof TONES;

export function Badge({
  tone = 'neutral',
  children,
}: {
  tone?: Tone;
  children: ReactNode;
}): ReactNode {
  return (
    <span
      className={clsx(
        'inline-block rounded-full px-2.5 py-0.5 text-[13px] font-semibold whitespace-nowrap',
        TONES[tone],
      )}
    >
      {children}
    </span>
  );
}

export function Notice({
  tone = 'neutral',
  title,
  children,
}: {
  tone?: Tone;
  title: string;
  children?: ReactNode;
}): ReactNode {
  return (
    <div
      role={tone === 'bad' ? 'alert' : 'status'}
      className={clsx('rounded-field px-4 py-3', TONES[tone])}
    >
      <p className="font-semibold">{title}</p>
      {children && <div className="text-ink mt-0.5 text-sm">{children}</div>}
    </div>
  );
}

export function ErrorNotice({
  error,
}: {
  error: { message?: string } | null | undefined;
}): ReactNode {
  return error?.message && <Notice tone="bad" title={error.message} />;
}
