import { once } from 'node:events';
import { connect, createServer, type AddressInfo, type Socket } from 'node:net';
import { pipeline } from 'node:stream';
import pg from 'pg';

/** Stands between a server and the test's database, so that the test can cut the line. */
export async function startDatabaseRelay(databaseUrl: string) {
  const { host, port } = new pg.Client(databaseUrl);
  const target = host.startsWith('/')
    ? { path: `${host}/.s.PGSQL.${port}` }
    : { host, port };
  const sockets = new Set<Socket>();
  let isCut = false;

  const relay = createServer({ noDelay: true }, socket => {
    if (isCut) {
      socket.destroy();
      return;
    }
    const database = connect(target);
    sockets.add(socket).add(database);
    pipeline(socket, database, socket, () => {});
  });
  await once(relay.listen(0, '127.0.0.1').unref(), 'listening');

  const url = new URL(databaseUrl);
  url.searchParams.set('host', '127.0.0.1');
  url.searchParams.set('port', String((relay.address() as AddressInfo).port));
  return {
    url: url.href,
    cut() {
      isCut = true;
      sockets.forEach(socket => socket.destroy());
    },
    mend() {
      isCut = false;
    },
  };
}
