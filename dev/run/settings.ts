import { once } from 'node:events';
import { createServer, type AddressInfo } from 'node:net';
import { readDatabaseUrl } from '@lerem/server/settings';

/** Passkeys and the webcam need this name, and the page shows sign-in codes to whoever opens it. */
export const PAGE_HOST = 'localhost';

const LOOPBACK = '127.0.0.1';
const EVERY_ADDRESS = ['0.0.0.0', '::'];

export async function readDevSettings(env: NodeJS.ProcessEnv) {
  const read = (name: string) => env[name]?.trim() || undefined;
  const host = read('HOST') ?? LOOPBACK;
  const port = await freePort('PORT', read('PORT') ?? '3000', host);
  const pagePort = await freePort(
    'PAGE_PORT',
    read('PAGE_PORT') ?? '5173',
    PAGE_HOST,
  );
  const apiHost = EVERY_ADDRESS.includes(host) ? LOOPBACK : host;
  return {
    databaseUrl: read('DATABASE_URL') ? readDatabaseUrl(env) : null,
    host,
    port,
    pagePort,
    apiUrl: `http://${apiHost.includes(':') ? `[${apiHost}]` : apiHost}:${port}`,
    pageUrl: `http://${PAGE_HOST}:${pagePort}`,
  };
}

export type DevSettings = Awaited<ReturnType<typeof readDevSettings>>;

/** The port itself once it proves free, or any free one for 0. */
async function freePort(
  setting: string,
  value: string,
  host: string,
): Promise<number> {
  if (!/^\d+$/.test(value) || Number(value) > 65535) {
    throw new Error(`${setting}: expected a number from 0 to 65535`);
  }
  const probe = createServer().listen(Number(value), host);
  await once(probe, 'listening').catch(({ code }: NodeJS.ErrnoException) => {
    throw new Error(
      code === 'EADDRINUSE'
        ? `Port ${value} is in use. Stop the program that has it, or set ${setting} to another port.`
        : `Nothing can listen on ${host}, port ${value} (${code}). Check HOST and ${setting}.`,
    );
  });
  const { port } = probe.address() as AddressInfo;
  await once(probe.close(), 'close');
  return port;
}
