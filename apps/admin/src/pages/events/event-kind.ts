import {
  type AdminEvent,
  adminEventApi,
  type GivenTier,
  type NewEvent,
  newEvent,
} from '@aaiye/schemas/admin/event';

import { call } from '@/api/client';
import { type RecordKind } from '@/components/form/record-form';

/** Sales are kept apart from the tiers, so that a ticket being bought never looks like an edit. */
interface EditedEvent extends Omit<AdminEvent, 'tiers'> {
  tiers: GivenTier[];
  sales: AdminEvent['tiers'];
  doorPhones: string[];
}

function forEditing(event: AdminEvent): EditedEvent {
  return {
    ...event,
    tiers: event.tiers.map(({ name, price, seats, id }) => ({ name, price, seats, id })),
    sales: event.tiers,
    doorPhones: event.doorStaff.map(({ phone }) => phone),
  };
}

export const EVENT: RecordKind<EditedEvent, NewEvent> = {
  noun: 'event',
  list: { to: '/events', label: 'Events' },
  shape: newEvent,
  blank: () => ({
    title: '',
    category: null,
    cityId: null,
    description: '',
    picture: null,
    hosted: false,
    trending: false,
    memberOnly: false,
    startsAt: '',
    onlineOnly: false,
    venue: null,
    lat: null,
    lng: null,
    joinUrl: null,
    tiers: [{ name: 'General', price: null, seats: null }],
    doorPhones: [],
  }),
  titleOf: ({ title }) => title,
  load: (id) => call(adminEventApi.get, { params: { id } }).then(forEditing),
  create: (body) => call(adminEventApi.create, { body }).then(forEditing),
  update: (id, body) => call(adminEventApi.update, { params: { id }, body }).then(forEditing),
  archiving: {
    isArchived: ({ archived }) => archived,
    changeTo: (archived) => ({ archived }),
    effect: "Diners can't find it or buy tickets. Archiving refunds nobody: only cancelling does.",
  },
};
