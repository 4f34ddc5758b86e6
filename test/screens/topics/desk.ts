import { deskApi } from '@aaiye/schemas/desk';

import { host, serveDesk } from '../samples/desk';
import { launch } from '../support/launch';
import { server } from '../support/server';
import { control, expectShown, fill, settle, tap } from '../support/steps';

async function openDesk() {
  serveDesk();
  await launch('/partner', { user: host });
  await settle();
}

describe("the host's desk", () => {
  test("leads from an overfull slot to its guests' past, and to who blocking it would affect", async () => {
    await openDesk();
    await tap('Covers', 'tab');
    await tap('8:00 pm · 12 of 10 seats · 2 over · 2 parties waiting');
    expectShown('3 earlier visits · 1 no-show');
    await tap('Block this slot');
    expectShown('1 booking will be cancelled', 'Nisha Menon');
    expect(control('Block and cancel 1 booking')).toBeDisabled();
    await tap('Repairs', 'radio');
    expect(control('Block and cancel 1 booking')).toBeEnabled();
  });

  test('a phone booking needs a name, but no number', async () => {
    await openDesk();
    await tap('Phone booking');
    await tap(/^8:00 pm/, 'radio');
    await tap('Book and confirm');
    expectShown("Enter the guest's name");
    await fill("Guest's name", ' Mr Rege ');
    await tap('Book and confirm');
    expect(server.callsTo(deskApi.bookByPhone)).toMatchObject([
      { body: { slot: '20:00', guestName: 'Mr Rege', guestPhone: null } },
    ]);
    expectShown('Nisha Menon');
  });
});
