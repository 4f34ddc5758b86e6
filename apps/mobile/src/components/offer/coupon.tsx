import { dayOf } from '@aaiye/rules/time';
import { type Offer } from '@aaiye/schemas/offer';
import { type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useFeatures } from '@/api/features';
import { Badge } from '@/components/ui/badge';
import { Icon, type IconName } from '@/components/ui/icon';
import { Column, Row } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';
import { useNow } from '@/store/clock';
import { radii, sizes, space, themedStyles } from '@/theme';

import { offerHeadline } from './offer-headline';
import { termsOf } from './offer-terms';

const ICONS: Record<Offer['type'], IconName> = {
  percentBill: 'receipt',
  percentFood: 'fast-food',
  percentDrinks: 'wine',
  buffet: 'restaurant',
  freeDish: 'gift',
};

interface Props {
  offer: Offer;
  /** A last line, under the terms. */
  note?: string;
  /** Shown at the far end. */
  aside?: ReactNode;
}

/** An offer and its terms. Its notches are the page's colour, so it lies on the page itself. */
export function Coupon({ offer, note, aside }: Props): ReactNode {
  const { t } = useTranslation();
  const { payments } = useFeatures();
  const styles = useStyles();
  const today = dayOf(useNow());

  return (
    <Row align="stretch" style={styles.coupon}>
      <Column align="center" justify="center" style={styles.stub}>
        <Icon name={ICONS[offer.type]} size="lg" color="onGood" />
      </Column>
      <Row grow gap="sm" pad="md" style={styles.face}>
        <Column grow gap="xxs">
          <Row gap="sm" wrap>
            <Text type="rounded" color="good">
              {offerHeadline(offer)}
            </Text>
            {offer.festivalId && <Badge solid tone="action" label={t('offer.festival')} />}
          </Row>
          <Text type="small">{offer.description}</Text>
          <Text type="small" color="inkSoft">
            {termsOf(offer, today, payments)}
          </Text>
          {note && (
            <Text type="small" color="good">
              {note}
            </Text>
          )}
        </Column>
        {aside}
      </Row>
      <View style={[styles.notch, { top: -space.sm }]} />
      <View style={[styles.notch, { bottom: -space.sm }]} />
    </Row>
  );
}

const useStyles = themedStyles((colors) => ({
  coupon: { overflow: 'hidden', borderRadius: radii.field, backgroundColor: colors.goodWash },
  stub: { width: sizes.target, backgroundColor: colors.good },
  face: { paddingLeft: space.lg },
  notch: {
    position: 'absolute',
    left: sizes.target - space.sm,
    width: space.lg,
    height: space.lg,
    borderRadius: radii.pill,
    backgroundColor: colors.page,
  },
}));
