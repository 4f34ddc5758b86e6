import { meApi } from '@aaiye/schemas/user';

import { getProfile, updateProfile } from '../../services/profile';
import { setPushToken } from '../../services/sessions';
import { type Route, route } from '../route';

export const meRoutes: Route[] = [
  route(meApi.get, (ctx, { caller }) => getProfile(ctx, caller)),
  route(meApi.update, (ctx, { caller, body }) => updateProfile(ctx, caller, body)),
  route(meApi.setPushToken, (ctx, { caller, body }) => setPushToken(ctx, caller, body.token)),
];
