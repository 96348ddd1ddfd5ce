import { subscribe, unsubscribe } from 'node:diagnostics_channel';
import type { Endpoint } from '@lerem/core/api/endpoint';
import type { FastifyInstance } from 'fastify';
import { startWorld } from './world';

/** Every route as Fastify itself is told of it, so that none can be left out. */
export async function readRouteTable() {
  const endpoints: [name: string, endpoint: Endpoint][] = [];
  const undeclared: string[] = [];
  const watch = (message: unknown) =>
    (message as { fastify: FastifyInstance }).fastify.addHook(
      'onRoute',
      ({ method, url, config }) => {
        if (method === 'HEAD') {
          return;
        }
        if (config?.endpoint) {
          endpoints.push([`${method} ${url}`, config.endpoint]);
        } else {
          undeclared.push(`${method} ${url}`);
        }
      },
    );

  subscribe('fastify.initialization', watch);
  const world = await startWorld('memory');
  unsubscribe('fastify.initialization', watch);
  await world.close();
  return { endpoints, undeclared };
}
