import { signIn } from '@lerem/server/auth/sessions';
import { createClient } from './client';
import { startServerProcess } from './server-process';
import type { World } from './world';

/** A server process on a world's database and mail. It keeps the real time. */
export async function startLiveServer(
  world: World,
  settings: Record<string, string> = {},
  nodeArguments?: string[],
) {
  const server = await startServerProcess(
    {
      DATABASE_URL: world.database?.url ?? '',
      SMTP_URL: world.inbox.url,
      DATABASE_CONNECTIONS: '4',
      FACE_WORKERS: '1',
      METRICS_PORT: '0',
      ...settings,
    },
    nodeArguments,
  );
  return {
    ...server,
    nobody: createClient(server.url),

    async signIn({ email }: { email: string }) {
      const tokens = await signIn({ ...world.deps, now: Date.now }, email);
      return { ...createClient(server.url, tokens.accessToken), tokens };
    },

    async metrics() {
      const line = server.lines.find(text => text.includes('metricsUrl'));
      return (await fetch(JSON.parse(line ?? '{}').metricsUrl)).text();
    },
  };
}

export type LiveServer = Awaited<ReturnType<typeof startLiveServer>>;
