import { ok } from '../../support/client';
import { cityId, diner, newPhone } from '../../support/route-table/records';
import { ACCOUNT, ANYONE, onlyTheDiner } from '../../support/route-table/rules';

const email = async (get) => `${(await get(newPhone)).slice(1)}@example.com`;

async function signInCode(get, world) {
  const phone = await get(newPhone);
  await ok(world.guest.post('/auth/code', { phone }));
  return world.lastCode(phone);
}

async function emailCode(get, world) {
  await ok((await get(diner)).post('/me/email/code', await get({ email })));
  return world.lastCode(await get(email));
}

const countsTriesIn = 'sign_in_codes';

export const rows = {
  'post /auth/code': { rule: ANYONE, body: { phone: newPhone } },
  'post /auth/verify': { rule: ANYONE, body: { phone: newPhone, code: signInCode }, countsTriesIn },
  'post /auth/sign-out': { rule: ACCOUNT },
  'get /me': { rule: ACCOUNT },
  'patch /me': { rule: ACCOUNT, body: { name: 'Asha Menon', cityId } },
  'put /me/push-token': { rule: ACCOUNT, body: { token: 'a-new-device' } },
  'post /me/email/code': { rule: ACCOUNT, body: { email } },
  'put /me/email': { rule: onlyTheDiner(400), body: { email, code: emailCode }, countsTriesIn },
  'get /me/notifications': { rule: ACCOUNT },
  'patch /me/notifications': { rule: ACCOUNT, body: { bookings: false } },
};
