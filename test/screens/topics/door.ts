import { doorApi } from '@aaiye/schemas/door';
import { act } from '@testing-library/react-native';

import { doorkeeper, serveDoor } from '../samples/door';
import { launch } from '../support/launch';
import { server } from '../support/server';
import { expectGone, expectShown, pass, settle, tap } from '../support/steps';

async function openDoor(partySize) {
  serveDoor(partySize);
  const phone = await launch('/partner/door', { user: doorkeeper });
  await settle();
  return async (code) => {
    act(() => void phone.scan(code));
    await settle();
  };
}

describe('the door', () => {
  test('admits a scanned ticket with no tap, and takes the answer down before long', async () => {
    const scan = await openDoor(1);
    expectShown('40 of 1,200 in');
    await scan('token');
    expectShown('Admit 1', 'Nisha Menon · General');
    await pass(10_000);
    await settle();
    expectGone('Admit 1');
  });

  test('reads no other code until staff say how many of a group come in', async () => {
    const scan = await openDoor(3);
    await scan('token');
    await scan('the next in the queue');
    expect(server.callsTo(doorApi.inspect)).toHaveLength(1);
    await tap('Fewer: Coming in now');
    await tap('Let 2 in');
    expectShown('Admit 2', '1 still to come');
    expect(server.callsTo(doorApi.checkIn)).toMatchObject([
      { body: { qrCode: 'token', count: 2 } },
    ]);
  });
});
