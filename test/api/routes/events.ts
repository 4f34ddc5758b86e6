import { GENERAL, showIn } from '../../support/events';
import {
  city,
  doorStaff,
  event,
  eventId,
  newPhone,
  ticket,
} from '../../support/route-table/records';
import {
  ACCOUNT,
  ADMIN,
  ANY_STAFF,
  GUEST_OR_ACCOUNT,
  ITS_DOOR,
  OWNER,
} from '../../support/route-table/rules';

const show = async (get) => showIn(await get(city));
const scan = { eventId, qrCode: async (get) => (await get(ticket)).qrCode };

export const rows = {
  'get /events': { rule: GUEST_OR_ACCOUNT, given: event },
  'get /events/:id': { rule: GUEST_OR_ACCOUNT, params: event },
  'post /tickets': { rule: ACCOUNT, body: { eventId, tier: 'General', qty: 2, usePromo: true } },
  'get /tickets': { rule: ACCOUNT, given: ticket },
  'get /tickets/:id': { rule: OWNER, params: ticket },
  'get /partner/events': { rule: { ...ANY_STAFF, caller: doorStaff } },
  'get /partner/events/:id': { rule: ITS_DOOR, params: event },
  'post /partner/check-ins/preview': { rule: ITS_DOOR, body: scan },
  'post /partner/check-ins': { rule: ITS_DOOR, body: scan },
  'get /admin/events': { rule: ADMIN, given: event },
  'post /admin/events': { rule: ADMIN, body: show },
  'get /admin/events/:id': { rule: ADMIN, given: doorStaff, params: event },
  'patch /admin/events/:id': {
    rule: ADMIN,
    params: event,
    body: { title: 'Late Mic', tiers: [GENERAL] },
  },
  'put /admin/events/:id/door-staff': { rule: ADMIN, params: event, body: { phones: [newPhone] } },
  'get /admin/events/:id/cancel': { rule: ADMIN, given: ticket, params: event },
  'post /admin/events/:id/cancel': {
    rule: ADMIN,
    given: ticket,
    params: event,
    body: { reason: 'Rain' },
  },
};
