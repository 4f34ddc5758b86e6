import sql, { type Sql } from 'sql-template-tag';

import { forgetGuests } from '../desk/partner-bookings';
import { type Holding, indiaTime, ownOrOthers, redactColumn, restaurantName } from './holding';

const reviewedOrAnswered = (userId: string): Sql => sql`(
  select id from reviews where user_id = ${userId}
  union select review_id from review_replies where written_by = ${userId} or edited_by = ${userId}
)`;

/** The restaurants where someone ate, reviewed or replied. */
const placesOf = (userId: string): Sql => sql`(
  select restaurant_id from reviews where id in ${reviewedOrAnswered(userId)}
  union select restaurant_id from bookings where user_id = ${userId} and status = 'completed'
)`;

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
  // In `bookings` too, but tied to a person only by their number.
  phone_bookings: {
    export: {
      as: 'bookingsByPhone',
      rows: (id) => sql`
        select ${restaurantName} as restaurant, ${indiaTime('starts_at')} as "for",
          party_size as guests, guest_name as name, note, status
        from bookings where guest_phone = (select phone from users where id = ${id})
        order by starts_at, id`,
    },
    // A table that they ring for after asking is not part of the request.
    erase: ({ id, phone }) =>
      forgetGuests(sql`guest_phone = ${phone}
        and created_at <= (select deletion_requested_at from users where id = ${id})`),
  },
  saved_restaurants: {
    export: {
      as: 'savedRestaurants',
      rows: (id) => sql`
        select ${restaurantName} as restaurant, ${indiaTime('saved_at')} as saved
        from saved_restaurants where user_id = ${id} order by saved_at, restaurant_id`,
    },
    erase: ({ id }) => sql`delete from saved_restaurants where user_id = ${id}`,
  },
  waitlist: {
    export: {
      as: 'waitlist',
      rows: (id) => sql`
        select ${restaurantName} as restaurant, ${indiaTime('starts_at')} as "for",
          party_size as guests, offer ->> 'description' as offer, note,
          ${indiaTime('created_at')} as joined
        from waitlist where user_id = ${id} order by starts_at, turn`,
    },
    erase: ({ id }) => sql`delete from waitlist where user_id = ${id}`,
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
      redactColumn(
        'reviews',
        'text',
        ownOrOthers(id, anyName, contacts),
        sql`user_id = ${id} or may_hold_contacts(text)`,
      ),
  },
  review_replies: {
    export: {
      as: 'repliesToReviews',
      rows: (id) => sql`
        select ${restaurantName} as restaurant, a.text, v.user_id = ${id} as "toYourReview",
          ${indiaTime('a.created_at')} as written, ${indiaTime('a.edited_at')} as edited
        from review_replies a join reviews v on v.id = a.review_id
        where v.id in ${reviewedOrAnswered(id)} order by a.created_at, v.id`,
    },
    erase: "A reply is the restaurant's, and shows no one's name as its writer",
    // Someone named "Thank You" must not be able to cut those words from every reply there is.
    redact: ({ id, anyName, fullName, contacts }) =>
      redactColumn(
        'review_replies',
        'text',
        sql`case
          when review_id in ${reviewedOrAnswered(id)} then ${anyName}
          when (select restaurant_id from reviews where id = review_id) in ${placesOf(id)}
            then ${fullName}
          else ${contacts} end`,
        sql`may_hold_contacts(text) or review_id = any(array(
          select id from reviews where restaurant_id in ${placesOf(id)}
        ))`,
      ),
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
