import { once } from 'node:events';
import { createServer, type IncomingMessage } from 'node:http';
import type { AddressInfo } from 'node:net';
import { buffer } from 'node:stream/consumers';

export interface NetworkCall {
  /** Such as `POST /sync/punches`. */
  name: string;
  authorization: string | undefined;
  body: Buffer;
  /** Hands the call to the server, as often and as late as the caller likes. */
  deliver(body?: Buffer): Promise<Response>;
}

/** What the phone gets back. Null cuts the connection. */
export type Route = (
  call: NetworkCall,
) => Promise<Response | null> | Response | null;

export const works: Route = call => call.deliver();
export const isDead: Route = () => null;
export const hangs: Route = () => new Promise(() => {});
export const losesReply: Route = call => call.deliver().then(() => null);
export const asksToSignInToWifi: Route = () =>
  new Response('<h1>Welcome to our Wi-Fi</h1>', {
    headers: { 'content-type': 'text/html' },
  });

/** A fault for one kind of call; the others work. */
export function only(name: string, route: Route): Route {
  return call => (call.name === name ? route(call) : works(call));
}

/** What lies between one phone and the server, on loopback. Set `route` to spoil it. */
export async function startNetwork(serverUrl: () => string) {
  async function read(request: IncomingMessage): Promise<NetworkCall> {
    const { method, url = '' } = request;
    const { authorization, 'content-type': type } = request.headers;
    const headers = {
      ...(authorization && { authorization }),
      ...(type && { 'content-type': type }),
    };
    const sent = await buffer(request);
    return {
      name: `${method} ${url.split('?')[0]}`,
      authorization,
      body: sent,
      async deliver(body = sent) {
        const reply = await fetch(serverUrl() + url, {
          method,
          headers,
          body: body.length > 0 ? new Uint8Array(body) : undefined,
        });
        const whole = new Response(await reply.arrayBuffer(), reply);
        // The body is passed on unpacked and in one piece.
        for (const header of [
          'content-encoding',
          'content-length',
          'transfer-encoding',
        ]) {
          whole.headers.delete(header);
        }
        return whole;
      },
    };
  }

  const server = createServer(
    { keepAliveTimeout: 0 },
    async (request, response) => {
      try {
        const call = await read(request);
        network.calls.push(call);
        const reply = await network.route(call);
        if (reply) {
          const body = Buffer.from(await reply.arrayBuffer());
          response
            .writeHead(reply.status, Object.fromEntries(reply.headers))
            .end(body);
          return;
        }
      } catch {
        // A server that is down looks like any other cut connection.
      }
      request.socket.destroy();
    },
  );
  await once(server.listen(0, '127.0.0.1'), 'listening');

  const network = {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    route: works,
    calls: [] as NetworkCall[],
    callsTo: (name: string): NetworkCall[] =>
      network.calls.filter(call => call.name === name),
    close(): void {
      server.close();
      server.closeAllConnections();
    },
  };
  return network;
}
