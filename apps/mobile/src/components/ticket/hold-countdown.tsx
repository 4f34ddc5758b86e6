import { type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Emblem } from '@/components/ui/emblem';
import { Column } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';
import { useStatusAnnouncement } from '@/lib/use-announcement';
import { useNowToTheSecond } from '@/store/clock';

export function HoldCountdown({ until, qty }: { until: string; qty: number }): ReactNode {
  const { t } = useTranslation();
  const now = useNowToTheSecond();
  const seconds = Math.max(0, Math.floor((Date.parse(until) - now.getTime()) / 1000));
  const isHeld = seconds > 0;
  const title = isHeld ? t('ticket.hold.title', { count: qty }) : t('ticket.hold.over');
  useStatusAnnouncement(title);
  return (
    <Column align="center" gap="sm" pad="sm">
      <Emblem icon="hourglass-outline" tone={isHeld ? 'action' : 'neutral'} />
      <Text type="heading" role="heading" centered>
        {title}
      </Text>
      <Text type="hero" role="timer" color={seconds < 60 ? 'bad' : 'ink'}>
        {`${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, '0')}`}
      </Text>
      <Text color="inkSoft" centered>
        {t(isHeld ? 'ticket.hold.hint' : 'ticket.hold.overHint')}
      </Text>
    </Column>
  );
}
