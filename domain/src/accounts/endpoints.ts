import { z } from 'zod';
import { defineEndpoint } from '../api/endpoint';
import { localeSchema } from '../i18n/locale';
import { nameSchema } from '../profile/records';
import { accountSchema } from './account';

export const PASSWORD_LENGTH_LIMITS = { min: 8, max: 200 };
export const EMAIL_CODE_LENGTH = 6;
export const EMAIL_CODE_TTL_MINUTES = 15;

export const emailSchema = z.string().trim().toLowerCase().max(254).check(z.email());
export const passwordSchema = z.string().min(PASSWORD_LENGTH_LIMITS.min).max(PASSWORD_LENGTH_LIMITS.max);

/** Accepts a code as it is pasted or dictated, such as "123 456". */
export const emailCodeSchema = z
  .string()
  .overwrite((text) => text.replace(/[\s-]/g, ''))
  .length(EMAIL_CODE_LENGTH)
  .regex(/^\d+$/);

const codePurposeSchema = z.enum(['sign_up', 'password_reset']);
export type CodePurpose = z.infer<typeof codePurposeSchema>;

const refreshTokenSchema = z.string().max(100);

const credentialsSchema = z.object({
  accessToken: z.string(),
  refreshToken: refreshTokenSchema,
  account: accountSchema,
});
export type Credentials = z.infer<typeof credentialsSchema>;

/** The response is the same whether or not `email` has an account. */
export const sendCodeEndpoint = defineEndpoint({
  method: 'POST',
  path: '/v1/auth/codes',
  isPublic: true,
  input: z.object({ email: emailSchema, purpose: codePurposeSchema, locale: localeSchema }),
  output: z.object({}),
  errors: {},
});

export const signUpEndpoint = defineEndpoint({
  method: 'POST',
  path: '/v1/auth/sign-up',
  isPublic: true,
  input: z.object({ email: emailSchema, code: emailCodeSchema, password: passwordSchema, name: nameSchema }),
  output: credentialsSchema,
  errors: { invalid_code: 400 },
});

export const signInEndpoint = defineEndpoint({
  method: 'POST',
  path: '/v1/auth/sign-in',
  isPublic: true,
  input: z.object({ email: emailSchema, password: z.string().min(1).max(PASSWORD_LENGTH_LIMITS.max) }),
  output: credentialsSchema,
  errors: { invalid_credentials: 400 },
});

/** Sets a new password, revokes every session of the account and starts a new one. */
export const resetPasswordEndpoint = defineEndpoint({
  method: 'POST',
  path: '/v1/auth/password-reset',
  isPublic: true,
  input: z.object({ email: emailSchema, code: emailCodeSchema, password: passwordSchema }),
  output: credentialsSchema,
  errors: { invalid_code: 400 },
});

export const refreshEndpoint = defineEndpoint({
  method: 'POST',
  path: '/v1/auth/refresh',
  isPublic: true,
  input: z.object({ refreshToken: refreshTokenSchema }),
  output: z.object({ accessToken: z.string() }),
  errors: { session_expired: 401 },
});

export const signOutEndpoint = defineEndpoint({
  method: 'POST',
  path: '/v1/auth/sign-out',
  isPublic: true,
  input: z.object({ refreshToken: refreshTokenSchema }),
  output: z.object({}),
  errors: {},
});
