import { type SearchFilters } from '@aaiye/schemas/search';
import { type ReactNode } from 'react';
import { Controller, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';
import { ActionBar, Body } from '@/components/ui/screen';
import { Section } from '@/components/ui/section';
import { Row } from '@/components/ui/stack';
import { TallSheet } from '@/components/ui/tall-sheet';

import { FILTERS } from './filters';

/** A field for each filter, holding its own part of the whole. */
type Draft = Record<string, SearchFilters>;

function draftOf(filters: SearchFilters): Draft {
  return Object.fromEntries(
    FILTERS.map(({ name, keys }) => [
      name,
      Object.fromEntries(keys.map((key) => [key, filters[key]])),
    ]),
  );
}

interface Props {
  filters: SearchFilters;
  onApply: (filters: SearchFilters) => void;
  onClosed: () => void;
}

export function FilterSheet({ filters, onApply, onClosed }: Props): ReactNode {
  const { t } = useTranslation();
  const { control, reset, handleSubmit } = useForm<Draft>({ defaultValues: draftOf(filters) });

  return (
    <TallSheet title={t('search.filters.title')} onClosed={onClosed}>
      {(close) => (
        <>
          <Body>
            {FILTERS.map(({ name, Control }) => (
              <Section key={name} minor title={t(`search.filters.${name}`)}>
                <Controller
                  control={control}
                  name={name}
                  render={({ field }) => <Control value={field.value} onChange={field.onChange} />}
                />
              </Section>
            ))}
          </Body>
          <ActionBar>
            <Row gap="sm" wrap>
              <Button
                look="quiet"
                label={t('search.filters.reset')}
                onPress={() => reset(draftOf({}), { keepFieldsRef: true })}
              />
              <Button
                grow
                label={t('search.filters.apply')}
                onPress={handleSubmit((draft) => {
                  onApply(Object.assign({}, ...Object.values(draft)));
                  close();
                })}
              />
            </Row>
          </ActionBar>
        </>
      )}
    </TallSheet>
  );
}
