import { ok } from './client';

export const addressOf = ({ user }) => `diner${user.phone.slice(-5)}@example.com`;

/** Gives someone a verified address, and returns it. */
export async function addEmail(world, person, email = addressOf(person)) {
  await ok(person.post('/me/email/code', { email }));
  await ok(person.put('/me/email', { email, code: world.lastCode(email) }));
  return email;
}
