import { eventApi } from '@aaiye/schemas/event';
import { featuresApi } from '@aaiye/schemas/features';
import { screen } from '@testing-library/react-native';

import { meera } from '../samples/accounts';
import { anEvent, aTier, serveEvents } from '../samples/events';
import { launch } from '../support/launch';
import { server } from '../support/server';
import { expectShown, tap } from '../support/steps';

async function open(event) {
  server.on(eventApi.get, event);
  await launch(`/event/${event.id}`, { user: meera });
}

describe('Events', () => {
  test('a card quotes the lowest price that still has seats', async () => {
    serveEvents([
      anEvent({ tiers: [aTier('Early bird', 199_00, 0), aTier('General', 499_00, 3)] }),
    ]);
    await launch('/events');
    expectShown('from ₹499');
  });

  test('a card says "Free" only if every seat is', async () => {
    serveEvents([anEvent({ tiers: [aTier('Lawn', 0, 9), aTier('Chair', 499_00, 3)] })]);
    await launch('/events');
    expectShown('Free and paid');
  });

  test.each([
    [500_00, "Paid tickets aren't on sale yet"],
    [0, 'Get free ticket'],
  ])('with payments off, a tier at %i paise says "%s"', async (price, label) => {
    server.on(featuresApi.get, { payments: false, membership: false });
    await open(anEvent({ tiers: [aTier('General', price, 5)] }));
    expectShown(label);
  });

  test.each([
    ['cancelledAt', 'This event was cancelled'],
    ['startsAt', 'Ticket sales have closed'],
  ])('nothing is on sale once %s has passed', async (field, notice) => {
    await open(anEvent({ [field]: '2020-01-01T00:00:00.000Z' }));
    expectShown(notice, 'See all events');
    expect(screen.queryByText('General')).toBeNull();
  });

  test('a sold-out event leads on to the others', async () => {
    serveEvents([anEvent({ tiers: [aTier('General', 499_00, 3)] })]);
    await open(anEvent({ tiers: [aTier('General', 199_00, 0)] }));
    expectShown('Sold out');
    await tap('See all events');
    expectShown('from ₹499');
  });
});
