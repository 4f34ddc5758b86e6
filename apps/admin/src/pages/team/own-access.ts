import { useSession } from '@/api/session';

export function isOwnAccount(id: string | undefined): boolean {
  return id === useSession.getState().session?.user.id;
}

/** An admin who has stepped down would otherwise be left on pages that all refuse them. */
export function leaveIfOwnAccount(id: string): void {
  if (isOwnAccount(id)) useSession.setState({ session: null });
}
