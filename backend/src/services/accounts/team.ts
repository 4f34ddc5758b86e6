import { parseMobile } from '@aaiye/rules/phone';
import {
  type NewMember,
  type RolesPatch,
  type TeamMember,
  type TeamQuery,
} from '@aaiye/schemas/admin/team';
import { type Page } from '@aaiye/schemas/page';

import { type Context } from '../../core/context';
import { found, Refusal } from '../../core/errors';
import { findTeamMember, leaveAllDoors, listTeam } from '../../queries/accounts/team';
import { ensureUser } from '../../queries/accounts/users';
import { setRoles } from './roles';

export function searchTeam(
  ctx: Context,
  { q = '', ...query }: TeamQuery,
): Promise<Page<TeamMember>> {
  return listTeam(ctx.db, { ...query, q: parseMobile(q) ?? q });
}

export async function getTeamMember({ db }: Pick<Context, 'db'>, id: string): Promise<TeamMember> {
  return found(await findTeamMember(db, id), 'person');
}

export function addToTeam(ctx: Context, { phone, ...roles }: NewMember): Promise<TeamMember> {
  return ctx.db.transaction(async (db) => {
    const id = await ensureUser(db, phone, ctx.clock.now());
    const { name, admin, restaurants } = await getTeamMember({ db }, id);
    if (admin || restaurants.length) {
      const message = `${name || 'This number'} is already ${admin ? 'an admin' : 'staff'}. Open them from the list to change their roles`;
      throw new Refusal(409, 'already_on_team', message, { fields: { phone: message } });
    }
    await setRoles(db, id, roles);
    return getTeamMember({ db }, id);
  });
}

export function changeRoles(ctx: Context, id: string, patch: RolesPatch): Promise<TeamMember> {
  return ctx.db.transaction(async (db) => {
    await setRoles(db, id, patch);
    return getTeamMember({ db }, id);
  });
}

export function removeFromTeam(ctx: Context, id: string, version?: number): Promise<void> {
  return ctx.db.transaction(async (db) => {
    await setRoles(db, id, { admin: false, restaurantIds: [], version });
    await leaveAllDoors(db, id);
  });
}
