import { id } from '@aaiye/schemas/fields';
import { ReceiptIndianRupee } from 'lucide-react';
import { type ReactNode } from 'react';

import { RestaurantPicker } from '@/components/form/restaurant-picker';
import { PeriodFilter } from '@/components/report/period-filter';
import { periodChoice } from '@/components/report/periods';
import { useList } from '@/components/table/use-list';
import { Page } from '@/components/ui/page';
import { EmptyState } from '@/components/ui/states';

import { Statement } from './statement';

const choices = periodChoice.extend({ restaurantId: id.optional() });

export default function Settlements(): ReactNode {
  const list = useList(choices);
  const { restaurantId } = list.query;
  return (
    <Page title="Settlements" hint="What a restaurant is owed for the bills paid in the app.">
      <div className="flex flex-wrap items-end gap-3">
        <div className="max-w-md flex-1 basis-72">
          <RestaurantPicker
            label="Restaurant"
            onPick={(restaurant) => list.set({ restaurantId: restaurant.id })}
          />
        </div>
        <PeriodFilter list={list} />
      </div>
      {restaurantId ? (
        <Statement key={restaurantId} restaurantId={restaurantId} choice={list.query} />
      ) : (
        <EmptyState
          icon={ReceiptIndianRupee}
          title="Choose a restaurant"
          hint="Its statement shows here, and downloads as a file for a spreadsheet."
        />
      )}
    </Page>
  );
}
