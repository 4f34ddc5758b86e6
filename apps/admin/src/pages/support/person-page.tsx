import { BRAND } from '@aaiye/rules/brand';
import { formatPaise } from '@aaiye/rules/format';
import { formatMobile } from '@aaiye/rules/phone';
import { dayOf } from '@aaiye/rules/time';
import { type Person, supportApi } from '@aaiye/schemas/admin/support';
import { type Membership } from '@aaiye/schemas/membership';
import { UsersRound } from 'lucide-react';
import { type ReactNode } from 'react';
import { useParams } from 'react-router';

import { useAnswer } from '@/api/queries';
import { ButtonLink } from '@/components/ui/button';
import { Notice } from '@/components/ui/notice';
import { Page, Panel } from '@/components/ui/page';
import { QueryView } from '@/components/ui/states';
import { formatDate, formatMoment } from '@/lib/dates';

import { History } from './history';
import { StatusBadge } from './status';

function detailsOf({ phone, email, createdAt, deletionRequestedAt }: Person): string {
  const contacts = deletionRequestedAt ? [] : [formatMobile(phone), email];
  return [...contacts, `Joined ${formatDate(dayOf(new Date(createdAt)))}`]
    .filter(Boolean)
    .join(' · ');
}

function benefitsOf(membership: Membership | null): string {
  if (!membership) return 'Has never been a member';
  return membership.benefitsUntil
    ? `Benefits until ${formatDate(membership.benefitsUntil)}`
    : 'No benefits at present';
}

function CreditPanel({ person: { id, promoBalance } }: { person: Person }): ReactNode {
  const { data } = useAnswer(supportApi.wallet, { params: { id }, query: { limit: 1 } });
  const notes = [
    data?.nextExpiry &&
      `${formatPaise(data.nextExpiry.amount)} to use by ${formatDate(data.nextExpiry.expiresAt)}`,
    data?.held && `${formatPaise(data.held)} more is held by a payment in progress`,
  ];
  return (
    <Panel
      title="Promo credit"
      hint={notes.filter(Boolean).join('. ')}
      actions={<p className="text-xl font-semibold">{formatPaise(promoBalance)}</p>}
    />
  );
}

export default function PersonPage(): ReactNode {
  const { id = '' } = useParams();
  const query = useAnswer(supportApi.person, { params: { id } });
  const { data } = query;
  return (
    <Page
      title={data ? data.name || 'No name given' : 'Person'}
      hint={data && detailsOf(data)}
      back={{ to: '/support', label: 'Support' }}
      actions={
        data &&
        data.role !== 'diner' && (
          <ButtonLink to={`/team/${id}`} icon={UsersRound}>
            Edit roles
          </ButtonLink>
        )
      }
    >
      <QueryView query={query}>
        {(person) => (
          <>
            {person.deletionRequestedAt && (
              <Notice
                tone="caution"
                title={`Asked for their data to be deleted on ${formatMoment(person.deletionRequestedAt)}`}
              />
            )}
            <div className="grid gap-4 lg:grid-cols-2">
              <CreditPanel person={person} />
              <Panel
                title={BRAND.membership}
                hint={benefitsOf(person.membership)}
                actions={person.membership && <StatusBadge status={person.membership.status} />}
              />
            </div>
            <History personId={id} />
          </>
        )}
      </QueryView>
    </Page>
  );
}
