import { type Context } from '@aaiye/backend/core/context';
import { saveMembership } from '@aaiye/backend/queries/memberships';
import { addDays, dayOf } from '@aaiye/rules/time';

import { PLAN_ID } from '../stand-ins/store';
import { type People } from './people';

export async function addMembership({ db, clock }: Context, { member }: People): Promise<void> {
  const now = clock.now();
  const currentPeriodEnd = addDays(dayOf(now), 24);
  await saveMembership(
    db,
    member.id,
    { id: `sub_${member.id}`, planId: PLAN_ID, status: 'active', currentPeriodEnd },
    now,
  );
}
