import sql from 'sql-template-tag';

import { type Holding, indiaTime, ownOrOthers, redactColumn, restaurantName } from './holding';

export const VISIT_HOLDINGS: Record<string, Holding> = {
  bookings: {
    export: {
      as: 'bookings',
      rows: (id) => sql`
        select ${restaurantName} as restaurant, ${indiaTime('starts_at')} as "for",
          party_size as guests, offer ->> 'description' as offer, note, status,
          ${indiaTime('created_at')} as made, ${indiaTime('updated_at')} as changed
        from bookings where user_id = ${id} order by starts_at, id`,
    },
    erase: ({ id }) => sql`
      update bookings set note = null where user_id = ${id} and note is not null`,
  },
  reviews: {
    export: {
      as: 'reviews',
      rows: (id) => sql`
        select ${restaurantName} as restaurant, stars, text, hidden, deleted,
          ${indiaTime('created_at')} as written, ${indiaTime('edited_at')} as edited
        from reviews where user_id = ${id} order by created_at, id`,
    },
    erase: "A review stays, under the account's new name",
    // Anyone can take the name "Bad Service", so a name is never cut from another's review.
    redact: ({ id, anyName, contacts }) =>
      redactColumn('reviews', 'text', ownOrOthers(id, anyName, contacts)),
  },
  review_reports: {
    export: {
      as: 'reviewsReported',
      rows: (id) => sql`
        select ${restaurantName} as restaurant, reason, ${indiaTime('p.created_at')} as reported,
          ${indiaTime('decided_at')} as decided
        from review_reports p join reviews v on v.id = p.review_id
        where p.user_id = ${id} order by p.created_at`,
    },
    erase: 'A reason is chosen from a list, and never typed',
  },
};
