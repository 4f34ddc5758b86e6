import { formatDay } from '@aaiye/rules/format';
import { type Membership } from '@aaiye/schemas/membership';
import { t } from 'i18next';

import { type IconName } from '@/components/ui/icon';
import { type Tone } from '@/theme/tones';

interface Standing {
  title: string;
  message: string;
  tone: Tone;
  icon: IconName;
}

const LOOKS = {
  active: { tone: 'gold', icon: 'checkmark-circle' },
  cancelledPendingEnd: { tone: 'neutral', icon: 'time' },
  pastDue: { tone: 'bad', icon: 'alert-circle' },
  expired: { tone: 'neutral', icon: 'time' },
  unconfirmed: { tone: 'caution', icon: 'sync' },
} as const;

export function lastDayOf({ currentPeriodEnd }: Membership): string {
  return formatDay(currentPeriodEnd, 'd MMM yyyy');
}

/** The status in words. Benefits can run out before the store's next word reaches the phone. */
export function standingOf(membership: Membership, isMember: boolean): Standing {
  let state: keyof typeof LOOKS = membership.status;
  if (!isMember && state === 'active') state = 'unconfirmed';
  if (!isMember && state === 'cancelledPendingEnd') state = 'expired';
  return {
    ...LOOKS[state],
    title: t(`membership.status.${state}.title`),
    message: t(`membership.status.${state}.hint`, { date: lastDayOf(membership) }),
  };
}
