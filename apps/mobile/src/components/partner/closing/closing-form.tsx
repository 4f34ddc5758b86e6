import { formatDay, formatTime } from '@aaiye/rules/format';
import { CLOSURE_REASONS, type ClosureReason } from '@aaiye/rules/slots';
import { type ClosureTarget } from '@aaiye/schemas/closure';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useClose, useClosureImpact } from '@/api/desk';
import { Button } from '@/components/ui/button';
import { Chip } from '@/components/ui/chip';
import { ErrorNotice } from '@/components/ui/notice';
import { QueryView } from '@/components/ui/query-view';
import { ActionBar, Body, Header } from '@/components/ui/screen';
import { Section } from '@/components/ui/section';
import { RowsSkeleton } from '@/components/ui/skeleton';
import { Row } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';
import { leaveScreen } from '@/lib/navigation';
import { dotted } from '@/lib/text';
import { sizes } from '@/theme';

import { AffectedGuests } from './affected-guests';

interface Props {
  restaurantId: string;
  target: ClosureTarget;
}

/** Closes a date or blocks a slot, once staff have seen whose tables that takes. */
export function ClosingForm({ restaurantId, target }: Props): ReactNode {
  const { t } = useTranslation();
  const impact = useClosureImpact(restaurantId, target);
  const close = useClose(restaurantId);
  const [reason, setReason] = useState<ClosureReason>();

  const kind = target.slot ? 'slot' : 'date';
  const action = t(`desk.closure.${kind}.action`);
  const count = impact.data?.bookings.length;
  const request = reason &&
    impact.data && { ...target, reason, fingerprint: impact.data.fingerprint };

  return (
    <>
      <Header
        title={action}
        subtitle={dotted(
          formatDay(target.date, 'EEEE, d MMMM'),
          target.slot && formatTime(target.slot),
        )}
      />
      <Body>
        <Section minor title={t('desk.closure.why')}>
          <Row gap="sm" wrap role="radiogroup" aria-label={t('desk.closure.why')}>
            {CLOSURE_REASONS.map((each) => (
              <Chip
                key={each}
                label={t(`desk.closure.reasons.${each}`)}
                selected={each === reason}
                onPress={() => setReason(each)}
              />
            ))}
          </Row>
        </Section>
        <QueryView isPart query={impact} skeleton={<RowsSkeleton height={sizes.target} />}>
          {(affected) => <AffectedGuests {...affected} />}
        </QueryView>
      </Body>
      <ActionBar>
        <ErrorNotice error={close.error} />
        {!reason && (
          <Text type="strong" color="inkSoft" centered>
            {t('desk.closure.chooseReason')}
          </Text>
        )}
        <Button
          look={count ? 'danger' : 'primary'}
          label={count ? t(`desk.closure.${kind}.actionCancelling`, { count }) : action}
          needsNetwork
          disabled={!request}
          busy={close.isPending || impact.isRefetching}
          onPress={() => request && close.mutate(request, { onSuccess: leaveScreen })}
        />
      </ActionBar>
    </>
  );
}
