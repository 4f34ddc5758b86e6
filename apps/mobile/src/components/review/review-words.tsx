import { dayOf } from '@aaiye/rules/time';
import { type Reply, type Review } from '@aaiye/schemas/review';
import { type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Column, Row } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';
import { nameOfDay } from '@/lib/dates';
import { dotted } from '@/lib/text';
import { useNow } from '@/store/clock';
import { radii, themedStyles } from '@/theme';

import { Stars } from './stars';

function Dateline({ of: { createdAt, editedAt } }: { of: Review | Reply }): ReactNode {
  const { t } = useTranslation();
  const written = nameOfDay(dayOf(new Date(createdAt)), useNow(), 'd MMM yyyy');
  return (
    <Text type="small" color="inkSoft">
      {dotted(written, editedAt && t('review.edited'))}
    </Text>
  );
}

interface Props {
  review: Review;
  title: string;
  /** A control at the far end of the title. */
  aside?: ReactNode;
}

/** What the diner wrote and, under it, what the restaurant answered. */
export function ReviewWords({ review, title, aside }: Props): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { stars, text, reply } = review;
  return (
    <>
      <Row gap="md">
        <Column grow gap="xxs">
          <Text type="strong" numberOfLines={2}>
            {title}
          </Text>
          <Row gap="sm" wrap>
            <Stars rating={stars} />
            <Dateline of={review} />
          </Row>
        </Column>
        {aside}
      </Row>
      <Text>{text}</Text>
      {reply && (
        <Column gap="xs" pad="md" style={styles.reply}>
          <Column>
            <Text type="smallStrong">{t('reply.from')}</Text>
            <Dateline of={reply} />
          </Column>
          <Text>{reply.text}</Text>
        </Column>
      )}
    </>
  );
}

const useStyles = themedStyles((colors) => ({
  reply: { borderRadius: radii.field, backgroundColor: colors.well },
}));
