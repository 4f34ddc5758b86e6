import { z } from 'zod';

import { endpoint } from './endpoint';
import { nothing, phone } from './fields';
import { user } from './user';

export const CODE_LENGTH = 6;

const NOT_A_CODE = `Enter the ${CODE_LENGTH}-digit code`;
const code = z
  .string(NOT_A_CODE)
  .overwrite((typed) => typed.replace(/[\s-]/g, ''))
  .regex(new RegExp(`^\\d{${CODE_LENGTH}}$`), NOT_A_CODE);

export const codeRequest = z.object({
  phone,
  channel: z
    .enum(['sms', 'mail'], 'Use sms or mail')
    .optional()
    .describe("`mail` goes to the account's verified address. The answer is the same with none"),
});
export type CodeRequest = z.infer<typeof codeRequest>;
export const codeAttempt = z.object({ phone, code });
export type CodeAttempt = z.infer<typeof codeAttempt>;

const signIn = z.object({ accessToken: z.string(), user });
export type SignIn = z.infer<typeof signIn>;

export const authApi = {
  requestCode: endpoint({
    method: 'post',
    path: '/auth/code',
    summary: 'Send a one-time code',
    access: 'public',
    body: codeRequest,
    response: nothing,
  }),
  verify: endpoint({
    method: 'post',
    path: '/auth/verify',
    summary: 'Exchange a code for a token, making the account if it is new',
    access: 'public',
    body: codeAttempt,
    response: signIn,
  }),
  signOut: endpoint({
    method: 'post',
    path: '/auth/sign-out',
    summary: 'End this token and its pushes',
    access: 'user',
    neverLimited: true,
    response: nothing,
  }),
};
