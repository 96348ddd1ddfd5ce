import type { z } from 'zod';

type Json = Record<string, unknown>;

/**
 * Parses an answer, leaving out the words that only a newer server knows, such
 * as a new flag or reason. Phones are updated long after their server is.
 */
export function readAnswer<T>(schema: z.ZodType<T>, data: unknown) {
  const whole = schema.safeParse(data);
  if (whole.success) {
    return whole;
  }
  // A paged list can do without a whole row; a day cannot do without a punch.
  const depth = 'nextCursor' in Object(data) ? 2 : undefined;
  const unknown = whole.error.issues
    .filter(({ code }) => code === 'invalid_value' || code === 'invalid_union')
    .map(({ path }) => `/${path.slice(0, depth).join('/')}`);
  return schema.safeParse(without(new Set(unknown), data));
}

function without(paths: Set<string>, value: unknown, path = ''): unknown {
  if (typeof value !== 'object' || value === null) {
    return value;
  }
  const kept = Object.entries(value as Json)
    .filter(([key]) => !paths.has(`${path}/${key}`))
    .map(([key, part]) => [key, without(paths, part, `${path}/${key}`)]);
  return Array.isArray(value)
    ? kept.map(([, part]) => part)
    : Object.fromEntries(kept);
}
