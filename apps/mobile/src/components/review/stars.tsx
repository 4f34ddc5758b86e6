import { STARS } from '@aaiye/rules/review';
import { type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Icon, type IconName } from '@/components/ui/icon';
import { Row } from '@/components/ui/stack';

function starFilled(share: number): IconName {
  if (share >= 0.75) return 'star';
  return share >= 0.25 ? 'star-half' : 'star-outline';
}

/** A rating, to the nearest half star. */
export function Stars({ rating }: { rating: number }): ReactNode {
  const { t } = useTranslation();
  const label = t('review.rated', { rating: Number(rating.toFixed(1)) });
  return (
    <Row gap="xxs" accessible role="img" aria-label={label}>
      {STARS.map((star) => (
        <Icon key={star} name={starFilled(rating - star + 1)} size="sm" color="good" />
      ))}
    </Row>
  );
}
