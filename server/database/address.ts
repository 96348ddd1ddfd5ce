import { userInfo } from 'node:os';

/** With no user named, psql takes the system's user. `pg` only reads $USER. */
export function withUser(address: string): string {
  const url = new URL(address);
  if (!url.username && !url.searchParams.has('user')) {
    url.searchParams.set('user', process.env.PGUSER || userInfo().username);
  }
  return url.href;
}

/** Another database on the same server. */
export function withDatabase(address: string, name: string): string {
  const url = new URL(address);
  url.pathname = `/${name}`;
  return url.href;
}
