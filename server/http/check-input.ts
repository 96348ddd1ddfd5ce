import type { z } from 'zod';
import { ApiError } from './api-error';

const MAX_ISSUES_NAMED = 5;

/** The tidied input, or a refusal that names the fields at fault. */
export function checkInput(
  schema: z.ZodType | undefined,
  input: unknown,
): unknown {
  const result = schema?.safeParse(input);
  if (result?.error) {
    throw new ApiError(
      'invalid_input',
      result.error.issues
        .slice(0, MAX_ISSUES_NAMED)
        .map(({ path, message }) => `${path.join('.') || 'body'}: ${message}`)
        .join('; '),
    );
  }
  return result?.data;
}
