import swagger from '@fastify/swagger';
import {
  checkedPunch,
  locationPoint,
  MAX_POINTS_PER_CALL,
  MAX_PUNCHES_PER_CALL,
  proposedPunch,
  syncLocations,
  syncPunches,
} from '@lerem/core/api/attendance';
import {
  errorBody,
  type Access,
  type Endpoint,
} from '@lerem/core/api/endpoint';
import type { FastifyInstance, FastifySchema } from 'fastify';
import { z } from 'zod';
import { version } from '../package.json';

const CALLERS: Record<Access, string> = {
  public: 'Open to anyone.',
  employee: 'For an active employee.',
  manager: 'For a manager.',
};

const file = z.string().meta({ format: 'binary' });

/** A batch takes any item, so that a bad one fails alone. These are the good ones. */
const BATCHES = new Map<Endpoint, z.ZodType>([
  [
    syncPunches,
    z.object({
      punches: z
        .array(z.union([checkedPunch, proposedPunch]))
        .max(MAX_PUNCHES_PER_CALL),
    }),
  ],
  [
    syncLocations,
    z.object({ points: z.array(locationPoint).max(MAX_POINTS_PER_CALL) }),
  ],
]);

export function fullBody(endpoint: Endpoint): z.ZodType | undefined {
  return BATCHES.get(endpoint) ?? endpoint.body;
}

function describe(endpoint: Endpoint): FastifySchema {
  const { access, params, query, photoForm, response = file } = endpoint;
  const body = photoForm?.extend({ photo: file }) ?? fullBody(endpoint);
  const input = (schema?: z.ZodType) =>
    schema && z.toJSONSchema(schema, { io: 'input' });
  return {
    description: CALLERS[access],
    security: access === 'public' ? [] : [{ accessToken: [] }],
    consumes: [photoForm ? 'multipart/form-data' : 'application/json'],
    params: input(params),
    querystring: input(query),
    body: input(body),
    response: {
      200: {
        description: 'The answer.',
        content: {
          [response === file ? '*/*' : 'application/json']: {
            schema: z.toJSONSchema(response),
          },
        },
      },
      default: { ...z.toJSONSchema(errorBody), description: 'A refusal.' },
    },
  };
}

/** Describes every endpoint that is added after this. */
export async function serveOpenApi(
  app: FastifyInstance,
  publicUrl: string,
): Promise<void> {
  await app.register(swagger, {
    openapi: {
      openapi: '3.1.0',
      info: { title: 'Lerem', version },
      servers: [{ url: publicUrl }],
      components: {
        securitySchemes: { accessToken: { type: 'http', scheme: 'bearer' } },
      },
    },
    transform: ({ url, route: { config } }) => ({
      url,
      schema: config?.endpoint ? describe(config.endpoint) : { hide: true },
    }),
  });
  let document: string | undefined;
  app.get('/openapi.json', (_request, reply) => {
    document ??= JSON.stringify(app.swagger());
    return reply.type('application/json').send(document);
  });
}
