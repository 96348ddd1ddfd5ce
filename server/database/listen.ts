import { once } from 'node:events';
import { setTimeout as sleep } from 'node:timers/promises';
import { SECOND } from '@lerem/core/time/units';
import pg from 'pg';
import type { Subscriber } from './database';

const RECONNECT_MS = SECOND;

const ignore = () => {};

/** LISTENs on a connection of its own, and makes a new one whenever it is lost. */
export function listen(
  config: pg.ClientConfig,
  channels: string[],
  subscriber: Subscriber,
): () => Promise<void> {
  const stopping = new AbortController();
  const { signal } = stopping;

  async function hearUntilLost(client: pg.Client) {
    client.on('error', ignore);
    client.on('notification', ({ payload = '' }) =>
      subscriber.onMessage(payload),
    );
    await client.connect();
    for (const channel of channels) {
      await client.query(`listen ${pg.escapeIdentifier(channel)}`);
    }
    signal.throwIfAborted();
    subscriber.onListening();
    await once(client, 'end', { signal });
  }

  async function keepListening() {
    while (!signal.aborted) {
      const client = new pg.Client(config);
      // Calls and the health check report an outage; this only outlasts it.
      await hearUntilLost(client).catch(ignore);
      await client.end();
      await sleep(RECONNECT_MS, null, { signal }).catch(ignore);
    }
  }

  const listening = keepListening();
  return () => {
    stopping.abort();
    return listening;
  };
}
