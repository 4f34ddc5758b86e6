import { admin, diner, doorStaff, guest, staff } from './records';

// A rule names the rightful caller, and the status that each kind of outsider gets.
export const SERVED = 'served';

const accounts = (outcome) => ({
  otherDiner: outcome,
  otherStaff: outcome,
  otherDoorStaff: outcome,
  admin: outcome,
});
const NEEDS_TOKEN = { guest: 401, signedOut: 401 };

export const ANYONE = { caller: guest, signedOut: SERVED, guest: SERVED, ...accounts(SERVED) };
/** A token is optional, but one that is sent has to be in use. */
export const GUEST_OR_ACCOUNT = { ...ANYONE, signedOut: 401 };
/** Each account is served its own, and nothing of the rightful caller's. */
export const ACCOUNT = { caller: diner, ...NEEDS_TOKEN, ...accounts(SERVED) };
/** A diner's record doesn't exist for anyone else. */
export const OWNER = { ...ACCOUNT, ...accounts(404) };
export const onlyTheDiner = (othersGet) => ({ ...ACCOUNT, ...accounts(othersGet) });
export const ADMIN = { caller: admin, ...NEEDS_TOKEN, ...accounts(403), admin: SERVED };
export const ITS_STAFF = { ...ADMIN, caller: staff };
export const ITS_DOOR = { ...ADMIN, caller: doorStaff };
export const ANY_STAFF = { ...ITS_STAFF, otherStaff: SERVED, otherDoorStaff: SERVED };
