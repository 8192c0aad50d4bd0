import { z } from 'zod';

import { LIMITS } from '../config/limits.js';
import { currentUserSchema } from '../users/users.schemas.js';

const MAX_EMAIL_LENGTH = 254;
const MAX_ID_TOKEN_LENGTH = 4096;

export const emailSchema = z
  .string()
  .trim()
  .toLowerCase()
  .max(MAX_EMAIL_LENGTH, { abort: true })
  .check(z.email());

/** A pasted code may hold spaces, a hyphen or full-width digits. */
const codeSchema = z
  .string()
  .normalize('NFKC')
  .overwrite(code => code.replace(/[\s-]/g, ''))
  .regex(new RegExp(`^\\d{${LIMITS.emailCodeLength}}$`));

export const emailCodeRequestSchema = z.object({ email: emailSchema });
export type EmailCodeRequest = z.infer<typeof emailCodeRequestSchema>;

export const emailSignInSchema = z.object({
  email: emailSchema,
  code: codeSchema,
});
export type EmailSignIn = z.infer<typeof emailSignInSchema>;

export const googleSignInSchema = z.object({
  idToken: z.string().max(MAX_ID_TOKEN_LENGTH),
});
export type GoogleSignIn = z.infer<typeof googleSignInSchema>;

export const signInResultSchema = z
  .object({ token: z.string(), user: currentUserSchema })
  .meta({ id: 'SignInResult' });
export type SignInResult = z.infer<typeof signInResultSchema>;
