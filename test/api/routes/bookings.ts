import { FRIDAY_NIGHTS } from '../../support/bookings';
import { booking, idOf, offer, restaurant, restaurantId } from '../../support/route-table/records';
import {
  ACCOUNT,
  ADMIN,
  ANY_STAFF,
  ANYONE,
  ITS_STAFF,
  OWNER,
} from '../../support/route-table/rules';
import { TOMORROW } from '../../support/world';

const day = { restaurantId, date: TOMORROW };
const newHours = { rule: ITS_STAFF, given: booking, params: restaurant, body: FRIDAY_NIGHTS };
const newHoursInBulk = {
  rule: ADMIN,
  given: booking,
  body: { ...FRIDAY_NIGHTS, restaurants: { ids: [restaurantId] } },
};

export const rows = {
  'get /restaurants/:id/slots': { rule: ANYONE, params: restaurant, query: { date: TOMORROW } },
  'get /restaurants/:id/next-slots': { rule: ANYONE, params: restaurant, query: { partySize: 2 } },
  'post /bookings': {
    rule: ACCOUNT,
    body: { ...day, slot: '20:00', partySize: 2, offerId: idOf(offer) },
  },
  'get /bookings': { rule: ACCOUNT, given: booking },
  'get /bookings/:id': { rule: OWNER, params: booking },
  'post /bookings/:id/cancel': { rule: OWNER, params: booking },
  'get /partner/restaurants': { rule: ANY_STAFF },
  'get /partner/restaurants/:id/days': { rule: ITS_STAFF, given: booking, params: restaurant },
  'get /partner/bookings': { rule: ITS_STAFF, given: booking, query: day },
  'post /partner/bookings/:id/status': {
    rule: ITS_STAFF,
    params: booking,
    body: { status: 'confirmed' },
  },
  'post /partner/restaurants/:id/schedule/preview': newHours,
  'put /partner/restaurants/:id/schedule': newHours,
  'post /admin/schedules/preview': newHoursInBulk,
  'patch /admin/schedules': newHoursInBulk,
};
