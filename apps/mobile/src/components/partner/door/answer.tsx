import { type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import { type DoorAnswer, type Doorkeeper } from '@/api/door';
import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { Column } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';
import { momentLabel } from '@/lib/dates';
import { dotted } from '@/lib/text';
import { useServices } from '@/services';
import { useNow } from '@/store/clock';
import { useIsOffline } from '@/store/network';
import { useColors } from '@/theme';

import { Sign } from './sign';

const REFUSAL_ICONS = {
  already_used: 'close-circle',
  refunded: 'arrow-undo-circle',
  other_event: 'alert-circle',
  unknown: 'help-circle',
} as const;

function VerdictSign({ verdict, ticket, letIn = 0 }: DoorAnswer): ReactNode {
  const { t } = useTranslation();
  const now = useNow();
  const holder = dotted(ticket?.holderName, ticket?.tier);

  if (verdict === 'admit') {
    const toCome = ticket ? ticket.qty - ticket.admitted : 0;
    return (
      <Sign
        signal="go"
        icon="checkmark-circle"
        title={t('door.admit', { count: letIn })}
        message={toCome > 0 ? t('door.toCome', { count: toCome }) : undefined}
        holder={holder}
      />
    );
  }
  const when = ticket?.lastAdmittedAt ? momentLabel(ticket.lastAdmittedAt, now) : '';
  return (
    <Sign
      signal="stop"
      icon={REFUSAL_ICONS[verdict]}
      title={t(`door.refusals.${verdict}`)}
      message={t(`door.reasons.${verdict}`, { when })}
      holder={holder}
    />
  );
}

/** Where the latest check stands. An earlier guest's answer never outlasts the next code. */
export function Answer({ check }: { check: Doorkeeper }): ReactNode {
  const { t } = useTranslation();
  const { action } = useColors();
  const { Scanner } = useServices();
  const isOffline = useIsOffline();

  if (isOffline) {
    return (
      <EmptyState
        icon="cloud-offline-outline"
        tone="caution"
        title={t('door.offline')}
        message={t('door.offlineHint')}
      />
    );
  }
  if (check.isSuccess) return <VerdictSign {...check.data} />;
  if (check.isError) {
    return (
      <Sign signal="wait" title={t('door.unchecked')} message={check.error.message}>
        <Button
          needsNetwork
          label={t('common.retry')}
          onPress={() => check.mutate(check.variables)}
        />
      </Sign>
    );
  }
  if (check.isIdle && Scanner) {
    return (
      <Text type="lead" centered>
        {t('door.aim')}
      </Text>
    );
  }
  return (
    <Column justify="center" style={{ flexGrow: 1 }}>
      {check.isPending ? (
        <ActivityIndicator size="large" color={action} aria-label={t('door.checking')} />
      ) : (
        <EmptyState icon="ticket-outline" title={t('door.ready')} message={t('door.readyHint')} />
      )}
    </Column>
  );
}
