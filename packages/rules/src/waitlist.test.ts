import fc from 'fast-check';
import { expect, test } from 'vitest';

import { isWaitlistOpen, partiesThatFit } from './waitlist';

const line = fc.array(fc.record({ partySize: fc.integer({ min: 1, max: 20 }) }));
const seatsOf = (parties) => parties.reduce((sum, { partySize }) => sum + partySize, 0);

test('a party gets seats exactly when those ahead of it leave enough', () => {
  fc.assert(
    fc.property(line, fc.integer({ min: -5, max: 60 }), (parties, free) => {
      const seated = partiesThatFit(parties, free);
      parties.forEach((party, turn) => {
        const ahead = parties.slice(0, turn).filter((each) => seated.includes(each));
        expect(seated.includes(party)).toBe(seatsOf([...ahead, party]) <= free);
      });
    }),
  );
});

test('the waitlist closes an hour before the slot', () => {
  const startsAt = '2027-03-11T14:30:00.000Z';
  expect(isWaitlistOpen(startsAt, new Date('2027-03-11T13:29:59.999Z'))).toBe(true);
  expect(isWaitlistOpen(startsAt, new Date('2027-03-11T13:30:00.000Z'))).toBe(false);
});
