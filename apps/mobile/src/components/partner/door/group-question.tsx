import { type DoorTicket } from '@aaiye/schemas/door';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Notice } from '@/components/ui/notice';
import { Row } from '@/components/ui/stack';
import { Stepper } from '@/components/ui/stepper';
import { Text } from '@/components/ui/text';
import { dotted } from '@/lib/text';

import { Sign } from './sign';

interface Props {
  ticket: DoorTicket;
  wasOvertaken?: boolean;
  onAdmit: (count: number) => void;
  onDismiss: () => void;
}

export function GroupQuestion({ ticket, wasOvertaken, onAdmit, onDismiss }: Props): ReactNode {
  const { t } = useTranslation();
  const outside = ticket.qty - ticket.admitted;
  const [count, setCount] = useState(outside);

  return (
    <Sign
      signal="wait"
      title={t('door.group', { count: ticket.qty })}
      message={ticket.admitted > 0 ? t('door.alreadyIn', { count: ticket.admitted }) : undefined}
      holder={dotted(ticket.holderName, ticket.tier)}
    >
      <Card>
        {wasOvertaken && <Notice title={t('door.overtaken')} />}
        <Row gap="sm" wrap justify="center">
          <Text type="lead">{t('door.comingIn')}</Text>
          <Stepper label={t('door.comingIn')} value={count} max={outside} onChange={setCount} />
        </Row>
        <Button needsNetwork label={t('door.letIn', { count })} onPress={() => onAdmit(count)} />
        <Button compact look="link" label={t('door.notNow')} onPress={onDismiss} />
      </Card>
    </Sign>
  );
}
