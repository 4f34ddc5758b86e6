import { z } from 'zod';

import { codeAttempt } from './auth';
import { endpoint } from './endpoint';
import { email, nothing } from './fields';
import { user } from './user';

export const emailRequest = z.object({ email });
const emailAttempt = emailRequest.extend({ code: codeAttempt.shape.code });
export type EmailAttempt = z.infer<typeof emailAttempt>;

export const emailApi = {
  requestCode: endpoint({
    method: 'post',
    path: '/me/email/code',
    summary: 'Mail a one-time code to an address that the caller wants to add',
    access: 'user',
    body: emailRequest,
    response: nothing,
  }),
  verify: endpoint({
    method: 'put',
    path: '/me/email',
    summary: "Make an address the caller's own, with the code that was mailed to it",
    access: 'user',
    body: emailAttempt,
    response: user,
  }),
};
