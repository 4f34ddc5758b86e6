import { authApi } from '@aaiye/schemas/auth';

import { signOut } from '../../services/accounts/sessions';
import { sendCode, signIn } from '../../services/accounts/sign-in';
import { type Route, route } from '../route';

export const authRoutes: Route[] = [
  route(authApi.requestCode, (ctx, { body, address }) => sendCode(ctx, body, address())),
  route(authApi.verify, (ctx, { body, address }) => signIn(ctx, body, address())),
  route(authApi.signOut, (ctx, { caller }) => signOut(ctx, caller)),
];
