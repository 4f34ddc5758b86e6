import { router } from 'expo-router';
import { type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useIsMember } from '@/api/membership';
import { type IconName } from '@/components/ui/icon';
import { dotted } from '@/lib/text';

import { BenefitRow } from './benefit-row';

interface Props {
  icon: IconName;
  title: string;
  detail: string;
}

/** A benefit on a restaurant's page. It leads to the membership, and says if it is the reader's. */
export function MemberPerk({ detail, ...rest }: Props): ReactNode {
  const { t } = useTranslation();
  const isMember = useIsMember();
  return (
    <BenefitRow
      {...rest}
      detail={isMember ? dotted(t('membership.yours'), detail) : detail}
      onPress={() => router.push('/membership')}
    />
  );
}
