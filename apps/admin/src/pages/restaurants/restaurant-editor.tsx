import {
  type AdminRestaurant,
  adminRestaurantApi,
  type NewRestaurant,
  newRestaurant,
} from '@aaiye/schemas/admin/restaurant';
import { adminScheduleApi, scheduleChange } from '@aaiye/schemas/admin/schedule';
import { type ReactNode } from 'react';
import { z } from 'zod';

import { call } from '@/api/client';
import { type RecordKind } from '@/components/form/record-form';
import { RecordPage } from '@/components/form/record-page';
import { Panel } from '@/components/ui/page';

import { DealsPanel, DetailsPanel, FoodPanel } from './detail-panels';
import { HoursEditor } from './hours-editor';
import { useImpactDialog } from './impact-dialog';
import { PhotosPanel } from './photos-panel';
import { SlotsPanel } from './slots-panel';

const zeroIfEmpty = (value: unknown): unknown => value ?? 0;

const RESTAURANT: RecordKind<AdminRestaurant, NewRestaurant> = {
  noun: 'restaurant',
  list: { to: '/restaurants', label: 'Restaurants' },
  shape: newRestaurant.extend({
    costForTwo: z.preprocess(zeroIfEmpty, newRestaurant.shape.costForTwo),
    capacityPerSlot: z.preprocess(zeroIfEmpty, newRestaurant.shape.capacityPerSlot),
    cashbackPercent: z.preprocess(zeroIfEmpty, newRestaurant.shape.cashbackPercent),
  }),
  blank: () => ({
    name: '',
    cityId: null,
    cuisines: [],
    costForTwo: null,
    address: '',
    locality: '',
    lat: null,
    lng: null,
    photos: [],
    hours: [],
    slots: [],
    capacityPerSlot: null,
    paysInApp: false,
    supersaver: false,
    memberPartner: false,
    fiveStarBuffet: false,
    pureVeg: false,
    jain: false,
    halal: false,
    cashbackPercent: null,
  }),
  titleOf: ({ name }) => name,
  load: (id) => call(adminRestaurantApi.get, { params: { id } }),
  create: (body) => call(adminRestaurantApi.create, { body }),
  update: (id, body) => call(adminRestaurantApi.update, { params: { id }, body }),
  archiving: {
    isArchived: ({ archived }) => archived,
    changeTo: (archived) => ({ archived }),
    effect: "Diners can't find it, book it or pay there. Bookings already made are kept.",
  },
};

export default function RestaurantEditor(): ReactNode {
  const { dialog, ask } = useImpactDialog();
  const confirm = async (id: string, changes: Partial<NewRestaurant>): Promise<boolean> => {
    const change = scheduleChange.parse(changes);
    if (Object.keys(change).length === 0) return true;
    const impact = await call(adminScheduleApi.preview, {
      body: { ...change, restaurants: { ids: [id] } },
    });
    return impact.affectedCount === 0 || ask(impact);
  };

  return (
    <>
      <RecordPage kind={{ ...RESTAURANT, confirm }}>
        {(saved) => (
          <>
            <DetailsPanel />
            <PhotosPanel />
            <FoodPanel saved={saved} />
            <Panel
              title="Opening hours"
              hint="Add hours twice on a day that has a break between lunch and dinner."
            >
              <HoursEditor />
            </Panel>
            <SlotsPanel />
            <DealsPanel />
          </>
        )}
      </RecordPage>
      {dialog}
    </>
  );
}
