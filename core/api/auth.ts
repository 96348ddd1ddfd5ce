import { z } from 'zod';
import { tidyCode } from '../text/tidy';
import { endpoint } from './endpoint';
import { email, language, nothing } from './fields';

export const CODE_LENGTH = 6;

export const signInCode = z
  .string()
  .max(64)
  .overwrite(tidyCode)
  .regex(new RegExp(`^\\d{${CODE_LENGTH}}$`), `Expected ${CODE_LENGTH} digits`);

export const tokens = z.object({
  accessToken: z.string(),
  refreshToken: z.string(),
});
export type Tokens = z.infer<typeof tokens>;

const byRefreshToken = z.object({ refreshToken: z.string().min(1).max(512) });

export const requestCode = endpoint({
  method: 'POST',
  path: '/auth/code/request',
  access: 'public',
  body: z.object({ email, language: language.optional() }),
  response: nothing,
});

export const verifyCode = endpoint({
  method: 'POST',
  path: '/auth/code/verify',
  access: 'public',
  body: z.object({ email, code: signInCode }),
  response: tokens,
});

export const refreshTokens = endpoint({
  method: 'POST',
  path: '/auth/refresh',
  access: 'public',
  body: byRefreshToken,
  response: tokens,
});

export const signOut = endpoint({
  method: 'POST',
  path: '/auth/sign-out',
  access: 'public',
  body: byRefreshToken,
  response: nothing,
});
