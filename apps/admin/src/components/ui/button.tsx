import clsx from 'clsx';
import { LoaderCircle, type LucideIcon } from 'lucide-react';
import { type ComponentProps, type ReactNode } from 'react';
import { Link } from 'react-router';

const LOOKS = {
  primary: 'bg-action text-on-action',
  tinted: 'bg-action-wash text-action',
  quiet: 'bg-well text-ink',
  danger: 'bg-bad-wash text-bad',
};

interface Look {
  look?: keyof typeof LOOKS;
  /** With no children the button is round, and needs an `aria-label`. */
  icon?: LucideIcon;
  children?: ReactNode;
  className?: string;
}

function pill({ look = 'quiet', children, className }: Look): string {
  return clsx(
    'inline-flex min-h-11 shrink-0 items-center justify-center gap-2 rounded-full font-semibold whitespace-nowrap transition',
    'hover:brightness-95 active:scale-97 disabled:bg-well disabled:text-ink-soft motion-reduce:transition-none',
    children ? 'px-5' : 'w-11',
    LOOKS[look],
    className,
  );
}

export function Button({
  look,
  icon,
  busy,
  className,
  children,
  ...rest
}: Look & ComponentProps<'button'> & { busy?: boolean }): ReactNode {
  const Icon = busy ? LoaderCircle : icon;
  return (
    <button
      type="button"
      title={rest['aria-label']}
      className={pill({ look, children, className })}
      {...rest}
      // A disabled button would lose the keyboard's focus.
      {...(busy && { 'aria-disabled': true, onClick: (event) => event.preventDefault() })}
    >
      {Icon && <Icon size={18} className={clsx(busy && 'animate-spin')} />}
      {children}
    </button>
  );
}

export function ButtonLink({ to, icon: Icon, ...look }: Look & { to: string }): ReactNode {
  return (
    <Link to={to} className={pill(look)}>
      {Icon && <Icon size={18} />}
      {look.children}
    </Link>
  );
}
