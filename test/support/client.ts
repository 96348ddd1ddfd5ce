import {
  fillPath,
  type Answer,
  type Endpoint,
  type Sent,
} from '@lerem/core/api/endpoint';

export type Input<E extends Endpoint> = Partial<Sent<E>> & { photo?: Buffer };

interface Reply {
  status: number;
  headers: Headers;
  /** Parsed if it is JSON, else a Buffer. */
  body: unknown;
  /** The refusal's code, if it is one. */
  code?: string;
}

export interface Client {
  /** The answer. A refusal fails the test. */
  call<E extends Endpoint>(endpoint: E, input?: Input<E>): Promise<Answer<E>>;
  /** The refusal's code. An answer fails the test. */
  refusal<E extends Endpoint>(endpoint: E, input?: Input<E>): Promise<string>;
  /** Whatever comes back. */
  send<E extends Endpoint>(endpoint: E, input?: Input<E>): Promise<Reply>;
}

interface Parts {
  params?: Record<string, unknown>;
  query?: Record<string, unknown>;
  body?: unknown;
  photoForm?: Record<string, unknown>;
  photo?: Buffer;
}

function toPairs(fields: Record<string, unknown> = {}): [string, string][] {
  return Object.entries(fields)
    .filter(([, value]) => value !== undefined)
    .map(([name, value]) => [name, String(value)]);
}

function toBody(endpoint: Endpoint, { body = {}, photoForm, photo }: Parts) {
  if (!endpoint.photoForm) {
    return (
      endpoint.body &&
      new Blob([JSON.stringify(body)], { type: 'application/json' })
    );
  }
  const form = new FormData();
  toPairs(photoForm).forEach(([name, value]) => form.append(name, value));
  if (photo) {
    const file = new Blob([new Uint8Array(photo)], { type: 'image/jpeg' });
    form.append('photo', file, 'photo.jpg');
  }
  return form;
}

export async function readReply(response: Response): Promise<Reply> {
  const { ok, status, headers } = response;
  const bytes = Buffer.from(await response.arrayBuffer());
  const isJson = headers.get('content-type')?.startsWith('application/json');
  const body = isJson ? JSON.parse(bytes.toString()) : bytes;
  return { status, headers, body, code: ok ? undefined : body.code };
}

export function createClient(
  baseUrl: string,
  token?: string | (() => Promise<string>),
): Client {
  async function send(endpoint: Endpoint, input: object = {}) {
    const parts: Parts = input;
    const url = new URL(fillPath(endpoint.path, parts.params), baseUrl);
    url.search = new URLSearchParams(toPairs(parts.query)).toString();
    const bearer = typeof token === 'function' ? await token() : token;
    return readReply(
      await fetch(url, {
        method: endpoint.method,
        headers: bearer ? { authorization: `Bearer ${bearer}` } : {},
        body: toBody(endpoint, parts),
      }),
    );
  }

  function unexpected({ method, path }: Endpoint, reply: Reply): never {
    throw new Error(
      `${method} ${path} answered ${reply.status}: ${JSON.stringify(reply.body)}`,
    );
  }

  return {
    send,
    async call<E extends Endpoint>(endpoint: E, input?: Input<E>) {
      const reply = await send(endpoint, input);
      return reply.status < 300
        ? (reply.body as Answer<E>)
        : unexpected(endpoint, reply);
    },
    async refusal(endpoint, input) {
      const reply = await send(endpoint, input);
      return reply.code ?? unexpected(endpoint, reply);
    },
  };
}
