import { type ReactNode } from 'react';

import { useCityOptions } from '@/api/cities';

import { type List } from './use-list';

export function CityFilter({ list }: { list: List<{ cityId?: string }> }): ReactNode {
  return (
    <select
      aria-label="City"
      value={list.query.cityId ?? ''}
      onChange={(event) => list.set({ cityId: event.target.value })}
      className="control w-44 rounded-full"
    >
      <option value="">All cities</option>
      {useCityOptions().map(({ value, label }) => (
        <option key={value} value={value}>
          {label}
        </option>
      ))}
    </select>
  );
}
