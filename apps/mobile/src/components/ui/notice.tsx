import { type ReactNode } from 'react';

import { useAnnouncement } from '@/lib/use-announcement';
import { radii, useColors } from '@/theme';
import { type Tone, TONES } from '@/theme/tones';

import { Icon, type IconName } from './icon';
import { Column, Row } from './stack';
import { Text } from './text';
import { useIsCramped } from './text-growth';

interface Props {
  title: string;
  message?: string;
  tone?: Tone;
  icon?: IconName;
  /** Answers something just done, so VoiceOver says it. A bad one always does. */
  isNews?: boolean;
  /** What to do about it. */
  children?: ReactNode;
}

/** A message that stands beside what it is about. */
export function Notice({
  title,
  message,
  tone = 'neutral',
  icon = 'information-circle',
  isNews,
  children,
}: Props): ReactNode {
  useAnnouncement((isNews ?? tone === 'bad') ? title : undefined);
  const isCramped = useIsCramped();
  const { ink, wash } = TONES[tone];
  const look = { borderRadius: radii.field, backgroundColor: useColors()[wash] };
  return (
    <Column
      role={tone === 'bad' ? 'alert' : 'status'}
      aria-live="polite"
      gap="md"
      pad="md"
      style={look}
    >
      <Row gap="sm" align="flex-start">
        {!isCramped && <Icon name={icon} color={ink} />}
        <Column grow gap="xxs">
          <Text type="strong" color={tone === 'neutral' ? 'ink' : ink}>
            {title}
          </Text>
          {message && <Text type="small">{message}</Text>}
        </Column>
      </Row>
      {children}
    </Column>
  );
}

/** Why an action failed, or nothing if it didn't. */
export function ErrorNotice({ error }: { error: Error | null | undefined }): ReactNode {
  return error && <Notice tone="bad" icon="alert-circle" title={error.message} />;
}
