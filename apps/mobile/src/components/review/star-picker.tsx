import { STARS } from '@aaiye/rules/review';
import { type ReviewFields } from '@aaiye/schemas/review';
import { type ReactNode } from 'react';
import { type Control, useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Icon } from '@/components/ui/icon';
import { Column, Row } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';
import { FieldError } from '@/components/ui/text-field';
import { Touchable } from '@/components/ui/touchable';
import { space } from '@/theme';

export function StarPicker({ control }: { control: Control<ReviewFields> }): ReactNode {
  const { t } = useTranslation();
  const { field, fieldState } = useController({ control, name: 'stars' });
  const chosen = STARS.find((star) => star === field.value);

  return (
    <Column align="center" gap="sm">
      <Text type="lead" centered>
        {t('review.form.question')}
      </Text>
      <Row gap="xs" role="radiogroup" aria-label={t('review.form.question')}>
        {STARS.map((star) => (
          <Touchable
            key={star}
            role="radio"
            aria-checked={star === chosen}
            aria-label={t('review.stars', { count: star })}
            onPress={() => field.onChange(star)}
            style={{ padding: space.xs }}
          >
            {star <= field.value ? (
              <Icon name="star" size="xl" color="good" />
            ) : (
              <Icon name="star-outline" size="xl" color="outline" />
            )}
          </Touchable>
        ))}
      </Row>
      {fieldState.error?.message ? (
        <FieldError message={fieldState.error.message} />
      ) : (
        <Text type="smallStrong" color={chosen ? 'good' : 'inkSoft'} aria-live="polite">
          {t(chosen ? `review.verdicts.${chosen}` : 'review.form.chooseStars')}
        </Text>
      )}
    </Column>
  );
}
