import { featuresApi } from '@aaiye/schemas/features';
import { membershipApi } from '@aaiye/schemas/membership';
import { screen } from '@testing-library/react-native';

import { meera } from '../samples/accounts';
import { mumbai } from '../samples/cities';
import { aMembership, serveMembership } from '../samples/membership';
import { launch } from '../support/launch';
import { NO_ANSWER, server } from '../support/server';
import { expectGone, expectShown, tap } from '../support/steps';

function open(isOnSale = true) {
  server.on(featuresApi.get, { payments: true, membership: isOnSale });
  return launch('/membership', { user: meera });
}

describe('the membership', () => {
  test('restores a purchase that never reached the server', async () => {
    server.on(membershipApi.claim, NO_ANSWER);
    await open();
    expectShown('₹799 for 3 months', /At 1,240 partner restaurants.*None in \w+ yet/);
    await tap('Restore purchase');
    expectShown("This phone's store account has no subscription");
    await tap('Subscribe');
    expectShown('If the store has charged you, tap Restore purchase.');

    server.on(membershipApi.claim, aMembership());
    serveMembership({ membership: aMembership(), saved: 1250_00 });
    await tap('Restore purchase');
    expectShown('Valid until 30 Mar 2027', '₹1,250 saved so far');
  });

  test.each([
    ['active', 'Waiting for your renewal'],
    ['cancelledPendingEnd', 'Membership ended'],
  ])('shows no card once %s has run past its last day', async (status, words) => {
    serveMembership({
      membership: aMembership({
        status,
        currentPeriodEnd: '2027-03-01',
        benefitsUntil: '2027-03-02',
      }),
    });
    await open();
    expectShown(words);
    expectGone(/^Valid until/);
  });

  test("doesn't link a benefit to a search that would find nothing", async () => {
    serveMembership({ cities: [{ cityId: mumbai.id, partnerCount: 3, buffetCount: 0 }] });
    await open();
    expect(screen.getByRole('link')).toHaveTextContent(/See the 3 in Mumbai/);
  });

  test('is not sold by a server with no store', async () => {
    await open(false);
    expectShown("The membership isn't on sale at the moment");
    expectGone('Subscribe');
  });
});
