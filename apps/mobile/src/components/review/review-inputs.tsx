import { formatCount } from '@aaiye/rules/format';
import { MAX_REVIEW_LENGTH, MIN_REVIEW_LENGTH } from '@aaiye/rules/review';
import { type ReviewFields } from '@aaiye/schemas/review';
import { type ReactNode } from 'react';
import { type Control, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Body } from '@/components/ui/screen';
import { Text } from '@/components/ui/text';
import { FormTextField } from '@/components/ui/text-field';
import { dotted } from '@/lib/text';
import { sizes } from '@/theme';

import { StarPicker } from './star-picker';

export function ReviewInputs({ control }: { control: Control<ReviewFields> }): ReactNode {
  const { t } = useTranslation();
  const { length } = useWatch({ control, name: 'text' }).trim();

  // The field has no maxLength, which would silently cut the end off a pasted review.
  return (
    <Body>
      <StarPicker control={control} />
      <FormTextField
        control={control}
        name="text"
        label={t('review.form.text')}
        placeholder={t('review.form.placeholder')}
        hint={dotted(
          `${formatCount(length)} / ${formatCount(MAX_REVIEW_LENGTH)}`,
          length < MIN_REVIEW_LENGTH && t('review.form.tooShort', { count: MIN_REVIEW_LENGTH }),
        )}
        multiline
        style={{ minHeight: 2 * sizes.emblem }}
      />
      <Text type="small" color="inkSoft" centered>
        {t('review.form.shownAs')}
      </Text>
    </Body>
  );
}
