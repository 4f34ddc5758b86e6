import { MAX_PARTY_SIZE } from '@aaiye/rules/booking';
import { type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Section } from '@/components/ui/section';
import { Stepper } from '@/components/ui/stepper';

interface Props {
  value: number;
  onChange: (size: number) => void;
  /** In place of "2 guests". */
  title?: string;
  subtitle?: string;
  children?: ReactNode;
}

/** A section headed by how many are coming, and the stepper that changes it. */
export function PartySize({ value, onChange, ...section }: Props): ReactNode {
  const { t } = useTranslation();
  const label = t('booking.form.party');
  return (
    <Section
      title={t('common.guests', { count: value })}
      aside={<Stepper label={label} value={value} max={MAX_PARTY_SIZE} onChange={onChange} />}
      {...section}
    />
  );
}
