import { teamApi } from '@aaiye/schemas/admin/team';

import {
  addToTeam,
  changeRoles,
  getTeamMember,
  removeFromTeam,
  searchTeam,
} from '../../../services/accounts/team';
import { type Route, route } from '../../route';

export const adminTeamRoutes: Route[] = [
  route(teamApi.search, (ctx, { query, body }) => searchTeam(ctx, { ...query, ...body })),
  route(teamApi.get, (ctx, { params }) => getTeamMember(ctx, params.id)),
  route(teamApi.add, (ctx, { body }) => addToTeam(ctx, body)),
  route(teamApi.update, (ctx, { params, body }) => changeRoles(ctx, params.id, body)),
  route(teamApi.remove, (ctx, { params, body }) => removeFromTeam(ctx, params.id, body.version)),
];
