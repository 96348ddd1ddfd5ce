import { z } from 'zod';

/** Who may call: anyone, an active employee, or one flagged `isManager`. */
export type Access = 'public' | 'employee' | 'manager';

/** One API call, declared once for the server, the phone and the tests. */
export interface Endpoint {
  method: 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';
  /** With `:name` for each of `params`. */
  path: string;
  access: Access;
  params?: z.ZodObject;
  query?: z.ZodObject;
  body?: z.ZodType;
  /** The text fields of a multipart body that also holds a `photo` file. */
  photoForm?: z.ZodObject;
  /** Absent when the answer is not JSON. */
  response?: z.ZodType;
}

export function endpoint<const E extends Endpoint>(definition: E): E {
  return definition;
}

type Part = 'params' | 'query' | 'body' | 'photoForm';

/** What a caller sends. */
export type Sent<E extends Endpoint> = { [P in keyof E & Part]: z.input<E[P]> };

/** What a handler gets, once checked and tidied. */
export type Received<E extends Endpoint> = {
  [P in keyof E & Part]: z.output<E[P]>;
};

export type Answer<E extends Endpoint> = z.output<E['response']>;

export function fillPath(
  path: string,
  params: Record<string, unknown> = {},
): string {
  return path.replace(/:(\w+)/g, (_, name: string) =>
    encodeURIComponent(String(params[name])),
  );
}

/**
 * Every answer carries the server's time in this header, in epoch
 * milliseconds. An answer without it came from something else, such as a
 * proxy or a Wi-Fi sign-in page.
 */
export const SERVER_TIME_HEADER = 'lerem-time';

/** What any endpoint answers when it refuses. */
export const errorBody = z.object({ code: z.string(), message: z.string() });
