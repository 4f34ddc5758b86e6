import { type ReactNode } from 'react';

import { useCityOptions } from '@/api/cities';

import { ChoiceFilter } from './choice-filter';
import { type List } from './use-list';

export function CityFilter({ list }: { list: List<{ cityId?: string }> }): ReactNode {
  const cities = Object.fromEntries(useCityOptions().map(({ value, label }) => [value, label]));
  return (
    <ChoiceFilter list={list} name="cityId" label="City" unset="All cities" choices={cities} />
  );
}
