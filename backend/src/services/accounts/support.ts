import { parseMobile } from '@aaiye/rules/phone';
import { SHORT_CODE_LENGTH } from '@aaiye/rules/short-code';
import { type AdminPayment, type Match, type Person } from '@aaiye/schemas/admin/support';

import { type Context } from '../../core/context';
import { type Db } from '../../core/database';
import { found, invalid, notFound } from '../../core/errors';
import { readShortCode } from '../../core/short-code';
import {
  findAdminPayment,
  matchPhone,
  matchReceipt,
  personExists,
} from '../../queries/accounts/support';
import { getUser } from '../../queries/accounts/users';
import { findMembership } from '../../queries/memberships';

export async function lookUp({ db }: Context, typed: string): Promise<Match> {
  const phone = parseMobile(typed);
  if (phone) return found(await matchPhone(db, phone), 'number among our accounts');
  const code = readShortCode(typed);
  if (code.length === SHORT_CODE_LENGTH) return found(await matchReceipt(db, code), 'receipt code');
  throw invalid({
    text: `Enter a 10-digit mobile number, or the ${SHORT_CODE_LENGTH} characters of a receipt code`,
  });
}

export async function requirePerson(db: Db, id: string): Promise<void> {
  if (!(await personExists(db, id))) throw notFound('person');
}

export async function getPerson({ db }: Context, id: string): Promise<Person> {
  await requirePerson(db, id);
  const [user, membership = null] = await Promise.all([getUser(db, id), findMembership(db, id)]);
  return { ...user, membership };
}

export async function getAdminPayment({ db }: Context, id: string): Promise<AdminPayment> {
  return found(await findAdminPayment(db, id), 'payment');
}
