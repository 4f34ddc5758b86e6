import { emailApi } from '@aaiye/schemas/email';
import { notificationApi } from '@aaiye/schemas/notifications';
import { meApi } from '@aaiye/schemas/user';

import { sendEmailCode, verifyEmail } from '../../services/accounts/email';
import { getProfile, updateProfile } from '../../services/accounts/profile';
import { setPushToken } from '../../services/accounts/sessions';
import {
  changeNotificationSettings,
  getNotificationSettings,
} from '../../services/messages/settings';
import { type Route, route } from '../route';

export const meRoutes: Route[] = [
  route(meApi.get, (ctx, { caller }) => getProfile(ctx, caller)),
  route(meApi.update, (ctx, { caller, body }) => updateProfile(ctx, caller, body)),
  route(meApi.setPushToken, (ctx, { caller, body }) => setPushToken(ctx, caller, body.token)),
  route(emailApi.requestCode, (ctx, { caller, body }) => sendEmailCode(ctx, caller.id, body.email)),
  route(emailApi.verify, (ctx, { caller, body }) => verifyEmail(ctx, caller.id, body)),
  route(notificationApi.get, (ctx, { caller }) => getNotificationSettings(ctx, caller.id)),
  route(notificationApi.update, (ctx, { caller, body }) =>
    changeNotificationSettings(ctx, caller.id, body),
  ),
];
