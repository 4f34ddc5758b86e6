import { formatMobile } from '@aaiye/rules/phone';
import { NEEDS_A_ROLE, teamApi, type TeamMember, teamMember } from '@aaiye/schemas/admin/team';
import { phone } from '@aaiye/schemas/fields';
import { type ReactNode } from 'react';
import { Link } from 'react-router';
import { type z } from 'zod';

import { call } from '@/api/client';
import { queryClient } from '@/api/queries';
import { Fields } from '@/components/form/field';
import { CheckField, TextField } from '@/components/form/inputs';
import { type RecordKind } from '@/components/form/record-form';
import { RecordPage } from '@/components/form/record-page';
import { Panel } from '@/components/ui/page';

import { isOwnAccount, leaveIfOwnAccount } from './own-access';
import { RemoveButton } from './remove-button';
import { WorkplacesField } from './workplaces-field';

const shape = teamMember
  .pick({ admin: true, restaurants: true, doors: true })
  .extend({ phone })
  .refine(({ admin, restaurants, doors }) => admin || restaurants.length > 0 || doors > 0, {
    path: ['restaurants'],
    error: NEEDS_A_ROLE,
  });

const idOf = ({ id }: { id: string }): string => id;

const MEMBER: RecordKind<TeamMember, z.infer<typeof shape>> = {
  noun: 'team member',
  list: { to: '/team', label: 'Staff and admins' },
  shape,
  blank: () => ({ phone: '', admin: false, restaurants: [], doors: 0 }),
  titleOf: (member) => member.name || formatMobile(member.phone),
  async load(id) {
    const member = await call(teamApi.get, { params: { id } });
    // After a conflict, the page has to show the other admin's restaurants too.
    queryClient.setQueryData([MEMBER.noun, id], member);
    return member;
  },
  create: ({ restaurants, ...values }) =>
    call(teamApi.add, { body: { ...values, restaurantIds: restaurants.map(idOf) } }),
  async update(id, { admin, restaurants, version }) {
    const body = { admin, version, restaurantIds: restaurants?.map(idOf) };
    const member = await call(teamApi.update, { params: { id }, body });
    if (!member.admin) leaveIfOwnAccount(id);
    return member;
  },
};

export default function MemberEditor(): ReactNode {
  return (
    <RecordPage
      kind={MEMBER}
      actions={(member) => <RemoveButton member={member} title={MEMBER.titleOf(member)} />}
    >
      {(member) => (
        <>
          <Panel title="Person">
            {member ? (
              <p className="flex flex-wrap gap-x-5 gap-y-1">
                {formatMobile(member.phone)}
                <Link to={`/support/people/${member.id}`} className="link">
                  Their account
                </Link>
                {member.admin && (
                  <Link to={`/audit?adminId=${member.id}`} className="link">
                    What they have changed
                  </Link>
                )}
              </p>
            ) : (
              <Fields>
                <TextField
                  name="phone"
                  label="Mobile number"
                  type="tel"
                  autoComplete="off"
                  hint="They sign in with it. They don't need an account yet."
                />
              </Fields>
            )}
            <CheckField
              name="admin"
              label="Admin"
              hint={
                isOwnAccount(member?.id)
                  ? 'This is you. Turn it off, and you leave the console at once.'
                  : 'Can do everything in this console, refunds included.'
              }
            />
          </Panel>
          <Panel title="Restaurants" hint="They manage these from the Partner screens in the app.">
            <WorkplacesField saved={member?.restaurants} />
          </Panel>
        </>
      )}
    </RecordPage>
  );
}
