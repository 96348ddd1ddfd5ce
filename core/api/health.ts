import { z } from 'zod';
import { endpoint } from './endpoint';

/** Answers 200 when the server can work. It takes HEAD too. */
export const getHealth = endpoint({
  method: 'GET',
  path: '/health',
  access: 'public',
  response: z.object({ status: z.literal('ok') }),
});
