import type { Answer, Endpoint, Received } from '@lerem/core/api/endpoint';
import type { FastifyInstance, FastifyReply, FastifyRequest } from 'fastify';
import { z } from 'zod';
import type { BearerReader } from '../auth/store';
import type { Employee } from '../employees/store';
import { checkInput } from './check-input';
import type { Gate } from './gate';
import { checkJsonBody, maxJsonBytes } from './limits';
import { checkPhotoHeaders, photoBytes, readPhotoForm } from './photo-form';

declare module 'fastify' {
  interface FastifyContextConfig {
    endpoint?: Endpoint;
    readBearer?: BearerReader;
  }
  interface FastifyInstance {
    gates: { calls: Gate; photoBytes: Gate };
  }
  interface FastifyRequest {
    employee: Employee | null;
    atHand: unknown;
  }
}

class RawJson {
  constructor(readonly text: string) {}
}

/** An answer that is already JSON text, and is sent unchecked. */
export function rawJson(text: string): RawJson {
  return new RawJson(text);
}

type Call<E extends Endpoint, AtHand = unknown> = Received<E> & {
  employee: E['access'] extends 'public' ? null : Employee;
  photo: E extends { photoForm: object } ? Buffer : undefined;
  /** What the route's `readBearer` read before the body arrived. */
  atHand?: AtHand;
  request: FastifyRequest;
  reply: FastifyReply;
};

type Result<E extends Endpoint> = E extends { response: object }
  ? Answer<E> | RawJson
  : Buffer;

/**
 * Serves an endpoint. The handler gets checked input, and its answer is cut
 * down to the declared fields.
 */
export function route<E extends Endpoint, AtHand>(
  app: FastifyInstance,
  endpoint: E,
  handler: (call: Call<E, AtHand>) => Result<E> | Promise<Result<E>>,
  readBearer?: BearerReader<AtHand>,
): void {
  const { method, path, params, query, body, photoForm } = endpoint;
  const response = endpoint.response && z.compile(endpoint.response);

  async function answer(
    request: FastifyRequest,
    reply: FastifyReply,
    form?: { fields: unknown; photo: Buffer },
  ) {
    if (!form) {
      checkJsonBody(request);
    }
    const call = {
      params: checkInput(params, request.params),
      query: checkInput(query, request.query),
      body: checkInput(body, request.body ?? {}),
      photoForm: checkInput(photoForm, form?.fields),
      photo: form?.photo,
      employee: request.employee,
      atHand: request.atHand,
      request,
      reply,
    } as Call<E, AtHand>;
    const result = await app.gates.calls(async () => handler(call));
    if (!response) {
      return result;
    }
    reply.type('application/json; charset=utf-8');
    if (result instanceof RawJson) {
      return result.text;
    }
    const { data, error } = response.safeParse(result);
    if (error) {
      throw new Error(`The answer breaks its schema: ${error.message}`);
    }
    return JSON.stringify(data);
  }

  async function answerWithPhoto(request: FastifyRequest, reply: FastifyReply) {
    checkPhotoHeaders(request);
    return app.gates.photoBytes(
      async () => answer(request, reply, await readPhotoForm(request)),
      { weight: photoBytes(request), owner: request.employee?.id },
    );
  }

  app.route({
    method,
    url: path,
    bodyLimit: maxJsonBytes(path),
    config: { endpoint, readBearer },
    handler: photoForm ? answerWithPhoto : answer,
  });
}
